import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

/** `pins` are `{ id, lat, lng, label }`. Without `onPressPin` the map is a still picture. */
export function PinMap({ pins, region, onPressPin }) {
  const map = useRef(null);
  const { lat, lng, latSpan, lngSpan } = region;
  const shown = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan }),
    [lat, lng, latSpan, lngSpan],
  );
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    if (isReady) map.current.animateToRegion(shown);
  }, [isReady, shown]);

  const isStill = !onPressPin;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      ref={map}
      initialRegion={shown}
      pointerEvents={isStill ? 'none' : 'auto'}
      liteMode={isStill}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          accessibilityLabel={pin.label}
          onPress={() => onPressPin?.(pin)}
        />
      ))}
    </MapView>
  );
}
