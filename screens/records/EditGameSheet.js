import { GAME_RESULTS } from '@sabacho/functions/models/game.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Key, KeyRow } from '../../components/Key.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { Stack } from '../../components/Stack.js';
import { useConfirm } from '../../contexts/ConfirmContext.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { GameFields } from './GameFields.js';

export function EditGameSheet({ row, onSave, onDelete, onClose }) {
  const { t } = useWording();
  const confirm = useConfirm();
  const [game, setGame] = useState(row.game);
  const change = (fields) => setGame((before) => ({ ...before, ...fields }));
  const saving = useMutation({ mutationFn: () => onSave(game), onSuccess: onClose });

  async function askAndClose() {
    if (game === row.game || (await confirm('discardChanges'))) onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Stack row gap="sm">
        <Button
          kind="danger"
          icon="delete-outline"
          label={t(row.state === 'missed' ? 'common.discard' : 'common.delete')}
          onPress={onDelete}
        />
        <Button fill label={t('common.save')} busy={saving.isPending} onPress={saving.mutate} />
      </Stack>
    </>
  );

  return (
    <Sheet
      padded
      title={t('log.game', { number: row.number })}
      footer={footer}
      onClose={askAndClose}
    >
      <GameFields game={game} onChange={change} />
      <KeyRow role="radiogroup" aria-label={t('csv.result')}>
        {GAME_RESULTS.map((result) => (
          <Key
            key={result}
            text={t(`results.${result}`)}
            selected={game.result === result}
            onPress={() => change({ result })}
          />
        ))}
      </KeyRow>
    </Sheet>
  );
}
