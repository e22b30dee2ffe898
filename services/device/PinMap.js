import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

/** `pins` are `{ id, lat, lng, label }`. Without `onPressPin` the map is a still picture. */
export function PinMap({ pins, region, onPressPin }) {
  const isStill = !onPressPin;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: region.lat,
        longitude: region.lng,
        latitudeDelta: region.latSpan,
        longitudeDelta: region.lngSpan,
      }}
      pointerEvents={isStill ? 'none' : 'auto'}
      liteMode={isStill}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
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
