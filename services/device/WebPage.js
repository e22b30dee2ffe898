import { useState } from 'react';
import { WebView } from 'react-native-webview';
import { isWebUrl, preferHttps } from '../../utils/urls.js';

// WebView hands any address outside this list to other apps without asking the handler below.
const ANY_ORIGIN = ['*'];

/** The in-app browser's page. `ref` has `goBack()`. Only http and https addresses open. */
export function WebPage({ ref, url, onProgress, onNavigate, onError }) {
  const [address, setAddress] = useState(url);
  return (
    <WebView
      ref={ref}
      source={{ uri: preferHttps(address) }}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => isWebUrl(request.url)}
      onOpenWindow={({ nativeEvent: { targetUrl } }) =>
        isWebUrl(targetUrl) && setAddress(targetUrl)
      }
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={({ canGoBack }) => onNavigate({ canGoBack })}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
