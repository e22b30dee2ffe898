import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme/index.js';
import { Text } from './Text.js';

export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text centred variant="caption" tone="onFill">
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.loss,
  },
}));
