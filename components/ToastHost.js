import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Snackbar } from './Snackbar.js';

// Clear of the tabs with the open day's bar above them, and of a pinned main action.
const ABOVE_BOTTOM_BARS = 128;

function PlainToast({ isVisible, text1, props: { action } }) {
  if (!isVisible) return null;

  function act() {
    Toast.hide();
    action.onPress();
  }

  return <Snackbar message={text1} action={action && { ...action, onPress: act }} />;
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
