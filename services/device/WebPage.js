import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import { isWebUrl, preferHttps } from '../../utils/urls.js';

// WebView hands any address outside this list to other apps without asking the handler below.
const ANY_ORIGIN = ['*'];

// iOS also asks about the frames that a page builds for its own embeds.
const mayLoad = ({ url, isTopFrame }) =>
  isWebUrl(url) || (isTopFrame === false && /^(about|blob):/.test(url));

/** The in-app browser's page. `ref` has `goBack()`. Only http and https addresses open. */
export function WebPage({ ref, url, onProgress, onNavigate, onError }) {
  const view = useRef(null);
  useImperativeHandle(ref, () => view.current);

  function openHere({ nativeEvent: { targetUrl } }) {
    if (!isWebUrl(targetUrl)) return;
    view.current.injectJavaScript(`location.assign(${JSON.stringify(preferHttps(targetUrl))});`);
  }

  return (
    <WebView
      ref={view}
      source={{ uri: preferHttps(url) }}
      originWhitelist={ANY_ORIGIN}
      allowsInlineMediaPlayback
      onShouldStartLoadWithRequest={mayLoad}
      onOpenWindow={openHere}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={({ canGoBack }) => onNavigate({ canGoBack })}
      onError={({ nativeEvent }) => onError(nativeEvent.url)}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
