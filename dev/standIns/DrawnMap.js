import { geoMercator, geoPath } from 'd3-geo';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-50m.json';
import { RowCard } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { SPACE, useColors, useScheme } from '../../theme/index.js';

const JAPAN = feature(
  world,
  world.objects.countries.geometries.find(({ properties }) => properties.name === 'Japan'),
);
const SEA = { light: '#CFE3EE', dark: '#0E1B24' };
const PIN = 'M0 0C-3-7-9-11-9-17a9 9 0 1 1 18 0C9-11 3-7 0 0z';
// The outline is a coast and nothing more, so a closer view would be a blank.
const SMALLEST_FIRST_SPAN = 1.6;

function project(region, { width, height }, { zoom, x, y }) {
  const radians = (degrees) => (Math.max(degrees, SMALLEST_FIRST_SPAN) * Math.PI) / 180;
  const fitted = Math.min(
    width / radians(region.lngSpan),
    (height * Math.cos(radians(region.lat))) / radians(region.latSpan),
  );
  return geoMercator()
    .center([region.lng, region.lat])
    .scale(fitted * zoom)
    .translate([width / 2 + x * zoom, height / 2 + y * zoom]);
}

function RegionMap({ pins, region, onPressPin }) {
  const colors = useColors();
  const sea = SEA[useScheme()];
  const [size, setSize] = useState(null);
  const [view, setView] = useState({ zoom: 1, x: 0, y: 0 });
  const projection = size && project(region, size, view);

  const zoomBy = (factor) =>
    setView((before) => ({ ...before, zoom: clamp(before.zoom * factor, 0.25, 512) }));
  const gestures = onPressPin && {
    onWheel: ({ deltaY }) => zoomBy(deltaY < 0 ? 1.2 : 1 / 1.2),
    onPointerMove: ({ buttons, movementX, movementY }) =>
      buttons &&
      setView(({ zoom, x, y }) => ({ zoom, x: x + movementX / zoom, y: y + movementY / zoom })),
  };

  const renderPin = (pin) => (
    <g
      key={pin.id}
      transform={`translate(${projection([pin.lng, pin.lat])})`}
      {...(onPressPin && {
        role: 'button',
        'aria-label': pin.label,
        cursor: 'pointer',
        onClick: () => onPressPin(pin),
      })}
    >
      <path d={PIN} fill={colors.accent} stroke={colors.onAccent} />
      <circle cy={-17} r={3} fill={colors.onAccent} />
    </g>
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {projection && (
        <svg
          width={size.width}
          height={size.height}
          style={{ background: sea, touchAction: onPressPin && 'none' }}
          {...gestures}
        >
          <path
            d={geoPath(projection)(JAPAN)}
            fill={colors.well}
            stroke={colors.muted}
            strokeWidth={0.5}
          />
          {pins.map(renderPin)}
        </svg>
      )}
      {onPressPin && (
        <View style={styles.zoom}>
          <RowCard>
            <IconButton icon="plus" label="Zoom in" onPress={() => zoomBy(2)} />
            <IconButton icon="minus" label="Zoom out" onPress={() => zoomBy(0.5)} />
          </RowCard>
        </View>
      )}
    </View>
  );
}

/** The map in a browser: Japan's outline from Natural Earth, with pins, dragging and zoom. */
export const DrawnMap = (props) => <RegionMap key={JSON.stringify(props.region)} {...props} />;

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: SPACE.md, bottom: SPACE.md },
});
