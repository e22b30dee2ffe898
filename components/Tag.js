import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useColors } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

export const MOODS = {
  plain: { ground: 'well', tone: 'text' },
  warning: { ground: 'accentSoft', tone: 'accentText' },
  error: { ground: 'badSoft', tone: 'bad' },
};

/** A small label that cannot be pressed. */
export function Tag({ label, icon, mood = 'plain' }) {
  const { ground, tone } = MOODS[mood];
  return (
    <Stack row gap="xs" style={[styles.tag, { backgroundColor: useColors()[ground] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
