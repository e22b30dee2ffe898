import { useNavigation } from '@react-navigation/native';
import { documentId } from '@sabacho/functions/models/values.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { EmptyState, Loaded } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useViewer } from '../../contexts/ViewerContext.js';
import { useRelation } from '../../hooks/connections.js';
import { useAction } from '../../hooks/feedback.js';
import {
  useOwnEquipment,
  useOwnProfile,
  usePlayer,
  usePlayerEquipment,
} from '../../hooks/profile.js';
import { useGunRecords } from '../../hooks/records.js';
import { RelationButtons } from '../connections/RelationButtons.js';
import { RelationMenu } from '../connections/RelationMenu.js';
import { LikeButton, LikeCount } from './Likes.js';
import { ProfileView } from './ProfileView.js';

const missingPlayer = (t) => ({
  icon: 'account-off-outline',
  title: t('profile.missing'),
  hint: t('profile.missingHint'),
});

function OwnProfile() {
  const { t } = useWording();
  const navigation = useNavigation();
  const query = useOwnProfile();
  const equipment = useOwnEquipment();
  const records = useGunRecords();
  const footer = (
    <Stack row gap="sm">
      <Button
        fill
        kind="secondary"
        label={t('playerCard.title')}
        onPress={() => navigation.navigate('PlayerCard')}
      />
      <Button fill label={t('profile.edit')} onPress={() => navigation.navigate('EditProfile')} />
    </Stack>
  );
  return (
    <Screen title={t('profile.own')} footer={footer}>
      <Loaded query={query}>
        {(profile) => (
          <ProfileView
            profile={profile}
            equipment={equipment}
            records={records}
            likes={<LikeCount profile={profile} />}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function OtherProfile({ profileId }) {
  const { t } = useWording();
  const query = usePlayer(profileId, { refetchOnMount: 'always' });
  const equipment = usePlayerEquipment(profileId);
  const relationQuery = useRelation(profileId);
  const changing = useAction((write) => write());
  const [isMenuOpen, setMenuOpen] = useState(false);
  const relation = query.data && relationQuery.data;
  const parts = { profile: query.data, relation, changing };

  return (
    <Screen
      title={t('profile.player')}
      actions={[
        relation && {
          icon: 'dots-horizontal',
          label: t('common.more'),
          onPress: () => setMenuOpen(true),
        },
      ]}
      footer={relation && <RelationButtons {...parts} />}
    >
      <Loaded query={query} missing={missingPlayer(t)}>
        {(profile) => (
          <ProfileView
            profile={profile}
            equipment={equipment}
            likes={
              relation && !relation.blocked ? (
                <LikeButton profile={profile} relation={relation} />
              ) : (
                <LikeCount profile={profile} />
              )
            }
            onRefresh={() => Promise.all([query.refetch(), relationQuery.refetch()])}
          />
        )}
      </Loaded>
      {isMenuOpen && relation && <RelationMenu {...parts} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}

export function PlayerScreen({ route }) {
  const { t } = useWording();
  const { profileId } = route.params;
  if (profileId === useViewer().uid) return <OwnProfile />;
  // The id can come from a link that anyone wrote.
  if (documentId.safeParse(profileId).success)
    return <OtherProfile key={profileId} profileId={profileId} />;
  return (
    <Screen title={t('profile.player')}>
      <EmptyState {...missingPlayer(t)} />
    </Screen>
  );
}
