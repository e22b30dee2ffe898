import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One of a row of equal keys, for choosing a small number with one tap. */
export function Key({ text, role = 'radio', selected, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? selected : undefined}
      style={styles.target}
      {...props}
    >
      <View style={[styles.key, selected && styles.selected]}>
        <Text
          centred
          variant="title"
          tone={selected ? 'onAccent' : 'text'}
          style={!selected && styles.plain}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

export function KeyRow(props) {
  return <View style={useStyles().row} {...props} />;
}

// The gaps between keys belong to their targets, so that six still fit the narrowest phone.
const HALF_GAP = 3;

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -HALF_GAP },
  target: { flex: 1, paddingHorizontal: HALF_GAP },
  key: {
    minHeight: 52,
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.accent },
  plain: { fontWeight: '400' },
}));
