import { useAnnouncement } from '../hooks/feedback.js';
import { RADIUS, SIZE, SPACE, themedStyles } from '../theme/index.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A passing message over the content, with an optional `action`: `{ label, onPress }`. */
export function Snackbar({ message, action, style }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Stack row role="status" style={[styles.bar, style]}>
      <Text variant="small" tone="onFill" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable deliberate style={styles.action} onPress={action.onPress}>
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    width: '92%',
    minHeight: SIZE.touch,
    borderRadius: RADIUS.md,
    backgroundColor: colors.bar,
    boxShadow: `0 1px 6px ${colors.scrim}`,
  },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  action: { paddingHorizontal: SPACE.lg },
}));
