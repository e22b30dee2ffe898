import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { RADIUS, SPACE, themedStyles } from '../../theme/index.js';
import { DevPanel } from './DevPanel.js';

const WIDE_FROM = 820;

/** Wide: the app in a phone-sized frame, beside the panel. Narrow: the panel folds into a tab at the edge. */
export function DevFrame({ services, children }) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= WIDE_FROM;
  const [isUnfolded, setUnfolded] = useState(false);
  return (
    <View style={[styles.fill, isWide && styles.desk]}>
      <View role="main" style={isWide ? styles.phone : styles.fill}>
        {children}
      </View>
      {(isWide || isUnfolded) && (
        <View role="complementary" style={[styles.panel, isWide ? styles.beside : styles.over]}>
          <DevPanel services={services} />
        </View>
      )}
      {!isWide && (
        <Pressable
          id="dev-handle"
          role="button"
          aria-label="Dev panel"
          aria-expanded={isUnfolded}
          style={styles.handle}
          onPress={() => setUnfolded(!isUnfolded)}
        >
          <Icon name={isUnfolded ? 'chevron-right' : 'chevron-left'} size={14} tone="onFill" />
        </Pressable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1, overflow: 'hidden' },
  desk: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxl,
    padding: SPACE.md,
    backgroundColor: colors.line,
  },
  phone: {
    width: 406,
    height: '100%',
    maxHeight: 860,
    borderWidth: 8,
    borderRadius: 32,
    borderColor: '#000000',
    overflow: 'hidden',
  },
  panel: { backgroundColor: colors.card },
  beside: { width: 340, maxHeight: '100%', borderRadius: RADIUS.lg },
  over: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, paddingTop: SPACE.xxl },
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 14,
    height: 56,
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.sm,
    borderBottomLeftRadius: RADIUS.sm,
    backgroundColor: colors.scrim,
  },
}));
