import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../theme/index.js';

const DOUBLE_TAP_MS = 800;
const SAME_SPOT_POINTS = 24;

let previousTap = null;

/** Notes a tap on any control, and says whether it only repeats the one before. */
function isSecondOfDouble(control, { pageX: x, pageY: y } = {}) {
  const [before, tap] = [previousTap, { control, x, y, at: performance.now() }];
  previousTap = tap;
  if (!before || tap.at - before.at > DOUBLE_TAP_MS) return false;
  return before.control === control || Math.hypot(x - before.x, y - before.y) < SAME_SPOT_POINTS;
}

/**
 * The base of every control: large enough for a glove, and dimmed while pressed. A `deliberate` one
 * ignores the second half of a double tap, also when the first half is what brought it under the finger.
 */
export function Touchable({
  role = 'button',
  label,
  style,
  disabled,
  deliberate,
  onPress,
  ...props
}) {
  const control = useRef(null);

  function press(event) {
    if (!isSecondOfDouble(control, event?.nativeEvent) || !deliberate) onPress();
  }

  return (
    <Pressable
      ref={control}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
