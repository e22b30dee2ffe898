import { useDeferredValue, useState } from 'react';
import { RowCard, Section } from '../../components/Card.js';
import { EmptyState, QueryState } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useDayGames } from '../../hooks/records.js';
import { EditGameSheet } from './EditGameSheet.js';
import { GameRow } from './GameRow.js';

const ROWS_IN_VIEW = 6;

export function GameList({ checkInId, isWindowOpen, changes }) {
  const { t } = useWording();
  const { query, rows } = useDayGames(checkInId);
  const [editing, setEditing] = useState(null);
  // The log opens with the newest games, and the rest follow without holding up a tap.
  const rowsDrawn = useDeferredValue(Infinity, ROWS_IN_VIEW);

  function deleteEdited() {
    setEditing(null);
    changes.remove(editing);
  }

  return (
    <Section title={t('stats.games')}>
      <RowCard>
        {rows
          .slice(-rowsDrawn)
          .reverse()
          .map((row) => (
            <GameRow key={row.id} row={row} onEdit={setEditing} onDelete={changes.remove} />
          ))}
        {!query.data && <QueryState query={query} />}
        {query.data && rows.length === 0 && (
          <EmptyState title={t('stats.noGames')} hint={isWindowOpen && t('log.emptyHint')} />
        )}
      </RowCard>
      {editing && (
        <EditGameSheet
          row={editing}
          onSave={(game) => changes.edit(editing, game)}
          onDelete={deleteEdited}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
