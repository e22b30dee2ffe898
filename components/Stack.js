import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/index.js';

/**
 * Lays children out in a column, or in a centred row. `gap` and `pad` name steps of the spacing
 * scale, and `fill` takes the room that the parent has left.
 */
export function Stack({ row, wrap, centred, fill, gap, pad, style, ...props }) {
  return (
    <View
      style={[
        row && styles.row,
        wrap && styles.wrap,
        centred && styles.centred,
        fill && styles.fill,
        gap && { [row ? 'columnGap' : 'rowGap']: SPACE[gap] },
        pad && { padding: SPACE[pad] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
});
