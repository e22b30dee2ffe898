import { SECOND_MS } from '@sabacho/functions/models/time.js';
import { useCallback, useEffect, useState } from 'react';
import { useConfirm } from '../../contexts/ConfirmContext.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/feedback.js';
import { score } from '../../utils/format.js';

const UNDO_OFFERED_MS = 10 * SECOND_MS;

/** Adds, edits and deletes a day's games. `undo` is the Snackbar for the last addition or deletion. */
export function useGameChanges(checkInId, isWindowOpen) {
  const { t } = useWording();
  const { outbox, haptics } = useServices();
  const confirm = useConfirm();
  const [lastChange, setLastChange] = useState(null);
  const [lastAddedId, setLastAddedId] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setLastChange(null), UNDO_OFFERED_MS);
    return () => clearTimeout(timer);
  }, [lastChange]);

  const undoing = useAction((revert) => revert(), { onSuccess: () => setLastChange(null) });

  const deleting = useAction(async ({ id, game, number }) => {
    // Undo would have to create the game again, which the server refuses once the window has closed.
    if (!isWindowOpen && !(await confirm('deleteGame', { number }))) return;
    await outbox.remove(checkInId, id);
    setLastChange({
      message: t('log.deleted', { number }),
      revert: () => outbox.edit(checkInId, id, game),
    });
  });

  const add = useCallback(
    async (game) => {
      const id = await outbox.add(checkInId, game);
      haptics.success();
      setLastAddedId(id);
      setLastChange({
        message: t('log.added', { result: t(`results.${game.result}`), score: score(game) }),
        revert: () => outbox.remove(checkInId, id),
      });
    },
    [checkInId, haptics, outbox, t],
  );

  const action = { label: t('common.undo'), onPress: () => undoing.mutate(lastChange.revert) };
  return {
    add,
    edit: ({ id }, game) => outbox.edit(checkInId, id, game),
    lastAddedId,
    remove: deleting.mutate,
    undo: isWindowOpen && lastChange && { message: lastChange.message, action },
  };
}
