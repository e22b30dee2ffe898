import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useWording } from '../contexts/LanguageContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { RADIUS, SPACE, themedStyles } from '../theme/index.js';
import { IconButton } from './IconButton.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

const openSheets = createStore(() => 0);

/** Keeps TalkBack out of the screens while a sheet covers them. Paper does this only for VoiceOver. */
export function BehindSheets({ children }) {
  const isCovered = useStore(openSheets) > 0;
  return (
    <Stack
      fill
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </Stack>
  );
}

/** A panel over the bottom of the screen, shown for as long as it is mounted. */
export function Sheet({ title, onClose, padded, footer, children }) {
  const { t } = useWording();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { links } = useServices();

  useEffect(() => {
    // A keyboard left open by the screen behind would cover the sheet.
    Keyboard.dismiss();
    openSheets.setState((count) => count + 1);
    return () => openSheets.setState((count) => count - 1);
  }, []);

  // A link brings up another screen, which this sheet has nothing to do with.
  useEffect(() => links.onArrival(() => onClose()), [links, onClose]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={styles.position}
            contentContainerStyle={styles.sheet}
          >
            <View
              role="dialog"
              aria-label={title}
              style={[styles.dialog, { paddingBottom: insets.bottom + SPACE.sm }]}
            >
              <Stack row style={styles.header}>
                <Text
                  role="heading"
                  aria-level={2}
                  variant="title"
                  numberOfLines={2}
                  style={styles.fill}
                >
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Stack>
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={padded && styles.padded}
              >
                {children}
              </ScrollView>
              {footer && (
                <Stack gap="sm" pad="lg">
                  {footer}
                </Stack>
              )}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  position: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACE.xxl },
  sheet: {
    // On iOS, Paper hands `flexShrink` to only the outer of its two views.
    maxHeight: '100%',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  padded: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  dialog: { flexShrink: 1 },
  header: { padding: SPACE.sm, paddingLeft: SPACE.lg },
}));
