import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, useColors } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const KINDS = {
  primary: { ground: 'accent', tone: 'onAccent' },
  secondary: { ground: 'line', tone: 'text' },
  link: { tone: 'accentText' },
  danger: { tone: 'bad' },
  win: { ground: 'win', tone: 'onFill' },
  loss: { ground: 'loss', tone: 'onFill' },
  draw: { ground: 'draw', tone: 'onFill' },
};

/** `fill` shares a row equally with its neighbours; `compact` is for actions within a row or notice. */
export function Button({ label, kind = 'primary', icon, busy, disabled, compact, fill, ...props }) {
  const colors = useColors();
  const { ground, tone } = KINDS[kind];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        { backgroundColor: colors[ground] },
        (fill || (ground && !compact)) && styles.tall,
        fill && styles.fill,
      ]}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <Text centred variant={compact ? 'label' : 'strong'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  tall: { minHeight: SIZE.action },
  fill: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1 },
});
