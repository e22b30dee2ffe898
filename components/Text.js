import { Text as NativeText } from 'react-native';
import { TYPE, useColors } from '../theme/index.js';

/** `variant` names a style of the type scale, and `tone` a colour of the palette. */
export function Text({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[TYPE[variant], { color: colors[tone] }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
