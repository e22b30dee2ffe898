import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { RowCard, Section } from '../../components/Card.js';
import { EmptyState, QueryState } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useDayGames } from '../../hooks/records.js';
import { SPACE } from '../../theme/index.js';
import { EditGameSheet } from './EditGameSheet.js';
import { GameRow } from './GameRow.js';

export function GameList({ checkInId, isWindowOpen, changes }) {
  const { t } = useWording();
  const { query, rows } = useDayGames(checkInId);
  const [editing, setEditing] = useState(null);

  function deleteEdited() {
    setEditing(null);
    changes.remove(editing);
  }

  // It takes no height of its own, so the rows stay put when it comes and goes.
  const undo = changes.undo && (
    <View style={styles.undo}>
      <Button compact kind="link" icon="undo" {...changes.undo} />
    </View>
  );

  return (
    <Section title={t('stats.games')} aside={undo}>
      <RowCard>
        {[...rows].reverse().map((row) => (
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

const styles = StyleSheet.create({ undo: { marginVertical: -SPACE.sm } });
