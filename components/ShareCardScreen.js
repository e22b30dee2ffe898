import { useRef } from 'react';
import { View } from 'react-native';
import { useWording } from '../contexts/LanguageContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useAction } from '../hooks/feedback.js';
import { RADIUS, SPACE, themedStyles } from '../theme/index.js';
import { Button } from './Button.js';
import { Logo } from './Logo.js';
import { Screen, ScreenBody } from './Screen.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** Shows `children` on a card under the app's name, and shares just that card as an image. */
export function ShareCardScreen({ fileName, caption, children, ...screen }) {
  const { t } = useWording();
  const { share } = useServices();
  const styles = useStyles();
  const card = useRef(null);
  const sharing = useAction((view) => share.picture(fileName, view));
  const footer = (
    <Button
      icon="share-variant"
      label={t('common.shareImage')}
      busy={sharing.isPending}
      onPress={() => sharing.mutate(card.current)}
    />
  );
  return (
    <Screen footer={footer} {...screen}>
      <ScreenBody>
        <View style={styles.frame}>
          <View ref={card} collapsable={false} style={styles.card}>
            <Stack row gap="sm" style={styles.band}>
              <Logo size={28} />
              <Text variant="strong" tone="onFill" style={styles.name}>
                {t('common.appName')}
              </Text>
              <Text variant="label" tone="accent">
                {caption}
              </Text>
            </Stack>
            <Stack gap="md" pad="lg">
              {children}
            </Stack>
          </View>
        </View>
      </ScreenBody>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: RADIUS.md, overflow: 'hidden' },
  card: { backgroundColor: colors.card },
  band: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, backgroundColor: colors.bar },
  name: { flex: 1 },
}));
