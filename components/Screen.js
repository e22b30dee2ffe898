import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themedStyles } from '../theme/index.js';
import { Header } from './Header.js';
import { OfflineBanner } from './OfflineBanner.js';

/**
 * The scaffold of every screen: header, an optional `toolbar` under it, the offline banner, the
 * content, and a pinned `footer` for the main action. It keeps clear of safe areas and the keyboard.
 */
export function Screen({ toolbar, banner = <OfflineBanner />, footer, children, ...header }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.fill,
        footer ? styles.card : styles.canvas,
        { paddingBottom: isAboveTabs ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.card, { paddingTop: insets.top }]}>
          <Header {...header} />
          {toolbar}
        </View>
        {banner}
        <View style={[styles.fill, styles.canvas]}>{children}</View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Scrolling content with the standard margins. */
export function ScreenBody({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  card: { backgroundColor: colors.card },
  canvas: { backgroundColor: colors.canvas },
  body: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.md },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
