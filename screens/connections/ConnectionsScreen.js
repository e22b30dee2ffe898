import { DISPLAY_NAME_MAX } from '@sabacho/functions/models/profile.js';
import { fold } from '@sabacho/functions/models/text.js';
import { useEffect, useState } from 'react';
import { Chip, ChipBar } from '../../components/Chip.js';
import { Screen } from '../../components/Screen.js';
import { SearchBox } from '../../components/SearchBox.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAnswerPolling, useRequestCount } from '../../hooks/connections.js';
import { ConnectionList } from './ConnectionList.js';
import { PlayerSearchResults } from './PlayerSearchResults.js';

const TAB_ICONS = {
  comrades: 'handshake-outline',
  requests: 'account-plus-outline',
  teammates: 'account-group-outline',
};

function useGroups() {
  const { t } = useWording();
  const { connections } = useServices();
  const link = (label, write) => ({ compact: true, kind: 'link', label: t(label), write });
  return {
    comrades: [{ list: 'comrades' }],
    requests: [
      {
        list: 'incoming',
        title: t('connections.incoming'),
        actions: [
          link('connections.accept', (id) => connections.answerComrade(id, true)),
          {
            icon: 'close',
            label: t('connections.decline'),
            write: (id) => connections.answerComrade(id, false),
          },
        ],
      },
      {
        list: 'outgoing',
        title: t('connections.outgoing'),
        actions: [link('common.cancel', connections.cancelRequest)],
      },
    ],
    teammates: [
      {
        list: 'teammates',
        actions: [link('common.remove', (id) => connections.setTeammate(id, false))],
      },
    ],
  };
}

export function ConnectionsScreen() {
  const { t } = useWording();
  const { connections } = useServices();
  const groups = useGroups();
  const requests = useRequestCount({ refetchInterval: useAnswerPolling() });
  const [tab, setTab] = useState(requests > 0 ? 'requests' : 'comrades');
  const [typed, setTyped] = useState('');
  const prefix = fold(typed.slice(0, DISPLAY_NAME_MAX * 2));

  // Other players change these lists, and there is no push to say so.
  useEffect(() => void connections.refresh(), [connections, requests]);

  const toolbar = (
    <>
      <SearchBox label={t('connections.search')} value={typed} onChange={setTyped} />
      {prefix === '' && (
        <ChipBar role="tablist">
          {Object.keys(TAB_ICONS).map((name) => (
            <Chip
              key={name}
              role="tab"
              label={t(`connections.tabs.${name}.title`)}
              badge={name === 'requests' && requests}
              selected={tab === name}
              onPress={() => setTab(name)}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
  const empty = {
    icon: TAB_ICONS[tab],
    title: t(`connections.tabs.${tab}.empty`),
    hint: t(`connections.tabs.${tab}.hint`),
  };

  return (
    <Screen title={t('connections.title')} toolbar={toolbar}>
      {prefix === '' ? (
        <ConnectionList key={tab} groups={groups[tab]} empty={empty} />
      ) : (
        <PlayerSearchResults prefix={prefix} />
      )}
    </Screen>
  );
}
