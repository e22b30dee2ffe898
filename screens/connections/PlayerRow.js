import { useNavigation } from '@react-navigation/native';
import { HOUR_MS } from '@sabacho/functions/models/time.js';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useAction } from '../../hooks/feedback.js';
import { usePlayer } from '../../hooks/profile.js';
import { SIZE } from '../../theme/index.js';
import { ProfileSummary } from '../profile/ProfileSummary.js';

export function PlayerRow({ profile, controls }) {
  const navigation = useNavigation();
  return (
    <ProfileSummary
      profile={profile}
      avatarSize={SIZE.tile}
      controls={controls}
      onPress={() => navigation.navigate('Player', { profileId: profile.id })}
    />
  );
}

/** A player known only by id, with `actions` beside them: `{ icon, label, tone, write }`. */
export function ConnectionRow({ profileId, actions = [] }) {
  const { t } = useWording();
  const { data: profile } = usePlayer(profileId, { staleTime: HOUR_MS });
  const changing = useAction((write) => write(profileId));
  const controls =
    actions.length > 0 &&
    actions.map(({ write, ...action }) => {
      const Control = action.icon ? IconButton : Button;
      return (
        <Control
          key={action.label}
          disabled={changing.isPending}
          onPress={() => changing.mutate(write)}
          {...action}
        />
      );
    });

  if (profile) return <PlayerRow profile={profile} controls={controls} />;
  return (
    <Row
      icon="account-outline"
      tone="muted"
      title={t(profile === null ? 'profile.missing' : 'profile.player')}
      controls={controls}
    />
  );
}
