import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme/index.js';
import { CountBadge } from './CountBadge.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const STATE_BY_ROLE = { checkbox: 'aria-checked', radio: 'aria-checked', tab: 'aria-selected' };

export function Chip({
  label,
  spokenLabel = label,
  role = 'button',
  selected = false,
  icon,
  endIcon,
  badge,
  ...props
}) {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  const state = role in STATE_BY_ROLE && { [STATE_BY_ROLE[role]]: selected };
  return (
    <Touchable role={role} label={spokenLabel} style={styles.target} {...state} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant={selected ? 'label' : 'small'}
          tone={tone}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={16} tone={tone} />}
        <CountBadge count={badge} />
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. With `bleed` it reaches over its parent's side margins. */
export function ChipBar({ role, bleed, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, bleed && styles.bleed]}
    >
      <View role={role} style={styles.bar}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { flexShrink: 1, maxWidth: 220 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 38,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -SPACE.lg },
  bar: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
}));
