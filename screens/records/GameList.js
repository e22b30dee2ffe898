import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '../../components/CardList.js';
import { Stack } from '../../components/Stack.js';
import { EmptyState, QueryState } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useDayGames } from '../../hooks/records.js';
import { SIZE } from '../../theme/index.js';
import { EditGameSheet } from './EditGameSheet.js';
import { GameRow } from './GameRow.js';

/** A day's games, newest first, between a `header` and a `footer`. */
export function GameList({ checkInId, isWindowOpen, changes, header, footer }) {
  const { t } = useWording();
  const { query, rows } = useDayGames(checkInId);
  const [editing, setEditing] = useState(null);
  const { remove } = changes;

  const sections = useMemo(
    () => [{ title: t('stats.games'), rows: [...rows].reverse() }],
    [t, rows],
  );
  const renderRow = useCallback(
    (row) => <GameRow row={row} onEdit={setEditing} onDelete={remove} />,
    [remove],
  );

  function deleteEdited() {
    setEditing(null);
    remove(editing);
  }

  return (
    <>
      <CardList
        header={header}
        sections={sections}
        renderRow={renderRow}
        empty={
          query.data && (
            <EmptyState title={t('stats.noGames')} hint={isWindowOpen && t('log.emptyHint')} />
          )
        }
        footer={
          <Stack gap="md" style={styles.footer}>
            {!query.data && <QueryState query={query} />}
            {footer}
          </Stack>
        }
        resetOn={changes.lastAddedId}
      />
      {editing && (
        <EditGameSheet
          row={editing}
          onSave={(game) => changes.edit(editing, game)}
          onDelete={deleteEdited}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

// Room to scroll the last row out from under Undo.
const styles = StyleSheet.create({ footer: { paddingBottom: SIZE.action } });
