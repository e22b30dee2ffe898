import { Image } from 'expo-image';
import { useState } from 'react';
import { preferHttps } from '../utils/urls.js';

/** A picture from the web, replaced by `fallback` when there is none or it will not load. */
export function RemoteImage({ url, label = '', fallback = null, ...props }) {
  const [brokenUrl, setBrokenUrl] = useState(null);
  if (!url || url === brokenUrl) return fallback;
  return (
    <Image
      accessibilityLabel={label}
      source={{ uri: preferHttps(url) }}
      onError={() => setBrokenUrl(url)}
      {...props}
    />
  );
}
