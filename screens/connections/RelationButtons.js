import { mayAskAgainAt } from '@sabacho/functions/models/connection.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { Spinner } from '../../components/Spinner.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useViewer } from '../../contexts/ViewerContext.js';
import { useNow } from '../../hooks/clock.js';
import { comradeState } from './comradeState.js';

/** The pinned actions of another player's profile. `changing.mutate(write)` carries one out. */
export function RelationButtons({ profile: { id }, relation, changing }) {
  const { t, format } = useWording();
  const { connections } = useServices();
  const state = comradeState(relation.comrade, useViewer().uid, useNow());
  const button = (label, write, props) => (
    <Button
      fill
      label={t(`connections.${label}`)}
      disabled={!write || changing.isPending}
      onPress={() => changing.mutate(write)}
      {...props}
    />
  );
  const secondary = { kind: 'secondary' };

  if (relation.blocked) {
    const unblock = {
      label: t('connections.unblock'),
      busy: changing.isPending,
      onPress: () => changing.mutate(() => connections.setBlocked(id, false)),
    };
    return (
      <Notice
        icon="account-cancel-outline"
        message={t('connections.isBlocked')}
        actions={[unblock]}
      />
    );
  }

  const comradeButton = {
    none: button('request', () => connections.requestComrade(id)),
    waiting: button('request'),
    outgoing: button('cancelRequest', () => connections.cancelRequest(id), secondary),
    incoming: button('accept', () => connections.answerComrade(id, true)),
    comrades: (
      <Stack row centred fill gap="xs">
        <Icon name="handshake-outline" tone="good" />
        <Text variant="strong" tone="good">
          {t('connections.isComrade')}
        </Text>
      </Stack>
    ),
  }[state];
  const decline = {
    label: t('connections.decline'),
    disabled: changing.isPending,
    onPress: () => changing.mutate(() => connections.answerComrade(id, false)),
  };

  return (
    <>
      {state === 'incoming' && (
        <Notice
          icon="account-plus-outline"
          message={t('connections.asksYou')}
          actions={[decline]}
        />
      )}
      {state === 'outgoing' && (
        <Notice mood="plain" icon="clock-outline" message={t('connections.requested')} />
      )}
      {state === 'waiting' && (
        <Notice
          icon="clock-outline"
          message={t('errors.declined-recently', {
            until: format.date(mayAskAgainAt(relation.comrade), 'dayAndTime'),
          })}
        />
      )}
      {changing.isPending && <Spinner />}
      <Stack row gap="sm">
        {button(
          relation.teammate ? 'removeTeammate' : 'addTeammate',
          () => connections.setTeammate(id, !relation.teammate),
          secondary,
        )}
        {comradeButton}
      </Stack>
    </>
  );
}
