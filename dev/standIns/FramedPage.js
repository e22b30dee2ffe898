import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

/** The web view in a browser. A page of another origin hides its history, so Back reopens the article. */
export function FramedPage({ ref, url, title, onProgress, onNavigate, onError }) {
  const [opening, setOpening] = useState(0);
  const loads = useRef(0);

  useImperativeHandle(ref, () => ({
    goBack() {
      loads.current = 0;
      setOpening(opening + 1);
    },
  }));

  // An iframe reports a failed load as a success.
  const fail = useEffectEvent(() => onError());
  useEffect(
    () => void fetch(url, { mode: 'no-cors', cache: 'no-store' }).catch(() => fail()),
    [url],
  );

  function loaded() {
    loads.current += 1;
    onProgress(1);
    onNavigate({ canGoBack: loads.current > 1 });
  }

  return (
    <iframe
      key={opening}
      src={url}
      title={title}
      sandbox="allow-scripts allow-same-origin"
      style={{ flex: 1, border: 0, background: 'white' }}
      onLoad={loaded}
    />
  );
}
