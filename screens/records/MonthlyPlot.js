import { killRatio } from '@sabacho/functions/models/totals.js';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { minBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { ChartLabel } from '../../components/ChartLabel.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useColors } from '../../theme/index.js';

const HEIGHT = 150;
const MARGIN = { top: 10, right: 12, bottom: 24, left: 30 };
const INSET = 10;
const MONTH_LABELS_MAX = 6;

/** The K/D of each month of `series`. A month without play breaks the line; one with no deaths is a square. */
export function MonthlyPlot({ series, selected, onSelect }) {
  const { format } = useWording();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const x = scaleLinear([0, series.length - 1], [MARGIN.left + INSET, width - MARGIN.right]);
  const highest = Math.max(1, ...series.map(({ tally }) => (tally ? killRatio(tally) : 0)));
  const y = scaleLinear([0, highest], [HEIGHT - MARGIN.bottom, MARGIN.top]).nice(3);
  const points = series.map((entry, index) => ({
    ...entry,
    x: x(index),
    y: entry.tally && y(killRatio(entry.tally)),
  }));
  const played = points.filter(({ tally }) => tally);
  const path = line(
    (point) => point.x,
    (point) => point.y,
  ).defined(({ tally }) => tally)(points);

  const isByYear = series.length > 12;
  const candidates = isByYear ? points.filter(({ month }) => month.endsWith('-01')) : points;
  const every = Math.ceil(candidates.length / MONTH_LABELS_MAX);
  const labelled = candidates.filter(
    (_point, index) => (candidates.length - 1 - index) % every === 0,
  );

  function selectNearest({ nativeEvent }) {
    onSelect(minBy(played, (point) => Math.abs(point.x - nativeEvent.locationX))?.month);
  }

  function renderMark({ month, tally, ...at }) {
    const radius = month === selected ? 6.5 : series.length > 36 ? 2 : 3.5;
    const paint = { fill: colors.accent, stroke: colors.accentText, strokeWidth: 1.25 };
    return tally.deaths === 0 ? (
      <Rect
        key={month}
        x={at.x - radius}
        y={at.y - radius}
        width={radius * 2}
        height={radius * 2}
        {...paint}
        fill={colors.card}
      />
    ) : (
      <Circle key={month} cx={at.x} cy={at.y} r={radius} {...paint} />
    );
  }

  return (
    <View
      style={styles.plot}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearest}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {y.ticks(3).map((tick) => (
            <G key={tick}>
              <Line x1={MARGIN.left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.line} />
              <ChartLabel x={MARGIN.left - 6} y={y(tick) + 4} textAnchor="end">
                {tick < 10 ? tick.toFixed(1) : tick}
              </ChartLabel>
            </G>
          ))}
          {labelled.map((point) => (
            <ChartLabel key={point.month} x={Math.min(point.x, width - 15)} y={HEIGHT - 4}>
              {format.period(point.month, isByYear ? 'yearAxis' : 'monthAxis')}
            </ChartLabel>
          ))}
          {path && (
            <Path
              d={path}
              fill="none"
              stroke={colors.accentText}
              strokeWidth={2.25}
              strokeLinejoin="round"
            />
          )}
          {played.map(renderMark)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT, pointerEvents: 'box-only' } });
