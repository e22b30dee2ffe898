import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../theme/index.js';

/** The base of every control: large enough for a glove, and dimmed while pressed. */
export function Touchable({ role = 'button', label, style, disabled, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
