import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADIUS, SIZE, SPACE, themedStyles } from '../theme/index.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// Clear of the tabs with the open day's bar above them, and of a pinned main action.
const ABOVE_BOTTOM_BARS = 128;

function PlainToast({ isVisible, text1, props: { action } }) {
  const styles = useStyles();
  if (!isVisible) return null;

  function act() {
    Toast.hide();
    action.onPress();
  }

  return (
    <Stack row role="status" style={styles.toast}>
      <Text variant="small" tone="onFill" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={act}>
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Stack>
  );
}

const TOAST_TYPES = { plain: (toast) => <PlainToast {...toast} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_TYPES}
      type="plain"
      position="bottom"
      bottomOffset={insets.bottom + ABOVE_BOTTOM_BARS}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    width: '92%',
    minHeight: SIZE.touch,
    borderRadius: RADIUS.md,
    backgroundColor: colors.bar,
    boxShadow: `0 2px 10px ${colors.scrim}`,
  },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  action: { paddingHorizontal: SPACE.lg },
}));
