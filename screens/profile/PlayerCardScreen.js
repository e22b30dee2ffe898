import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Avatar } from '../../components/Avatar.js';
import { LoadedScreen } from '../../components/LoadedScreen.js';
import { ShareCardScreen } from '../../components/ShareCardScreen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCopy } from '../../hooks/links.js';
import { useOwnEquipment, useOwnProfile } from '../../hooks/profile.js';
import { NONE } from '../../hooks/queries.js';
import { activeGuns } from '../../utils/equipment.js';
import { playerPath } from '../../utils/urls.js';
import { AbilityRadar, isRated } from './AbilityRadar.js';
import { StyleTags } from './ProfileSummary.js';

function PlayerCard({ profile }) {
  const { t, format } = useWording();
  const { links } = useServices();
  const link = links.to(playerPath(profile.id));
  const mainGun = activeGuns(useOwnEquipment().data ?? NONE).find(({ main }) => main);
  const copy = useCopy();
  return (
    <ShareCardScreen
      title={t('playerCard.title')}
      caption={t('playerCard.title')}
      fileName="sabacho-card"
      actions={[
        { icon: 'link-variant', label: t('playerCard.copyLink'), onPress: () => copy(link) },
      ]}
    >
      <Stack row gap="md">
        <Avatar profile={profile} size={64} />
        <Stack fill>
          <Text variant="figure">{profile.displayName}</Text>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {format.regions(profile.regions)}
          </Text>
        </Stack>
      </Stack>
      <StyleTags tags={profile.styleTags} />
      {isRated(profile.abilities) && <AbilityRadar abilities={profile.abilities} />}
      <Stack row gap="md">
        <Stack fill gap="md">
          {mainGun && (
            <Stack>
              <Text variant="caption" tone="muted">
                {t('equipment.mainGun')}
              </Text>
              <Text variant="strong">{mainGun.name}</Text>
            </Stack>
          )}
          <Text variant="caption" tone="muted">
            {t('playerCard.scan')}
          </Text>
        </Stack>
        <View accessible role="img" aria-label={t('playerCard.code')}>
          <QRCode value={link} size={136} quietZone={12} />
        </View>
      </Stack>
    </ShareCardScreen>
  );
}

export function PlayerCardScreen() {
  const { t } = useWording();
  return (
    <LoadedScreen query={useOwnProfile()} title={t('playerCard.title')}>
      {(profile) => <PlayerCard profile={profile} />}
    </LoadedScreen>
  );
}
