import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE, useColors } from '../theme/index.js';
import { DASH } from '../utils/format.js';
import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** The square at the start of a row, holding an icon or a letter or two. */
export function Tile({ icon, text, label, ground = 'well', tone = 'text' }) {
  const meaning = label && { role: 'img', 'aria-label': label };
  return (
    <Stack centred style={[styles.tile, { backgroundColor: useColors()[ground] }]} {...meaning}>
      {icon ? (
        <Icon name={icon} size={22} tone={tone} />
      ) : (
        <Text variant="strong" tone={tone}>
          {text}
        </Text>
      )}
    </Stack>
  );
}

/**
 * A line of a list. `start` and `end` are part of what is pressed; `controls` stand beside it.
 * Children go under the subtitle.
 */
export function Row({
  title,
  tag,
  subtitle,
  icon,
  start,
  end,
  controls,
  tone,
  onPress,
  chevron = Boolean(onPress) && !controls,
  children,
  ...props
}) {
  const Frame = onPress ? Touchable : View;
  return (
    <Stack row>
      <Frame
        style={[styles.row, controls && styles.beforeControls]}
        {...(onPress && { onPress })}
        {...props}
      >
        {icon ? <Tile icon={icon} tone={tone} /> : start}
        <Stack fill>
          <Stack row wrap gap="sm">
            <Text variant="strong" tone={tone} style={styles.title}>
              {title}
            </Text>
            {tag}
          </Stack>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
          {children}
        </Stack>
        {end}
        {chevron && <Icon name="chevron-right" size={20} tone="muted" />}
      </Frame>
      {controls}
    </Stack>
  );
}

/** A name and its value, as on a detail screen. */
export function FactRow({ name, value }) {
  return (
    <Stack row gap="lg" style={styles.fact}>
      <Text variant="small" tone="muted">
        {name}
      </Text>
      <Text selectable style={styles.value}>
        {value ?? DASH}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: SIZE.tile, minHeight: SIZE.tile, borderRadius: RADIUS.sm },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.action,
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.sm + 2,
  },
  title: { maxWidth: '100%' },
  beforeControls: { paddingRight: 0 },
  fact: { paddingHorizontal: SPACE.md + 2, paddingVertical: SPACE.md },
  value: { flex: 1, textAlign: 'right' },
});
