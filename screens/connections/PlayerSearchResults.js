import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { CardList } from '../../components/CardList.js';
import { EmptyState, Loaded } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useViewer } from '../../contexts/ViewerContext.js';
import { useConnections } from '../../hooks/connections.js';
import { NONE } from '../../hooks/queries.js';
import { PlayerRow } from './PlayerRow.js';

// Each search costs reads, so it waits for a pause in the typing.
const TYPING_PAUSE_MS = 300;

export function PlayerSearchResults({ prefix }) {
  const { t } = useWording();
  const { profiles } = useServices();
  const { uid } = useViewer();
  const blocked = useConnections().data?.blocked ?? NONE;
  const [settled, setSettled] = useState(null);
  const query = useQuery({ ...profiles.searchQuery(settled), enabled: settled !== null });

  useEffect(() => {
    const timer = setTimeout(() => setSettled(prefix), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [prefix]);

  return (
    <Loaded query={query}>
      {(found) => (
        <CardList
          sections={[{ rows: found.filter(({ id }) => id !== uid && !blocked.includes(id)) }]}
          renderRow={(profile) => <PlayerRow profile={profile} />}
          empty={
            <EmptyState
              icon="account-search-outline"
              title={t('connections.noMatch')}
              hint={t('connections.noMatchHint')}
            />
          }
        />
      )}
    </Loaded>
  );
}
