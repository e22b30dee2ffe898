import { SECOND_MS } from '@sabacho/functions/models/time.js';
import { useEffect, useState } from 'react';
import { useConfirm } from '../../contexts/ConfirmContext.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/feedback.js';

const UNDO_OFFERED_MS = 15 * SECOND_MS;

/** Adds, edits and deletes a day's games, and offers `undo` for the last addition or deletion. */
export function useGameChanges(checkInId, isWindowOpen) {
  const { t } = useWording();
  const { outbox, haptics } = useServices();
  const confirm = useConfirm();
  const [lastChange, setLastChange] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setLastChange(null), UNDO_OFFERED_MS);
    return () => clearTimeout(timer);
  }, [lastChange]);

  const undoing = useAction((revert) => revert(), { onSuccess: () => setLastChange(null) });

  const deleting = useAction(async ({ id, game, number }) => {
    // Undo would have to create the game again, which the server refuses once the window has closed.
    if (!isWindowOpen && !(await confirm('deleteGame', { number }))) return;
    await outbox.remove(checkInId, id);
    setLastChange({ label: t('log.undoDelete'), revert: () => outbox.edit(checkInId, id, game) });
  });

  return {
    async add(game) {
      const id = await outbox.add(checkInId, game);
      haptics.success();
      setLastChange({ label: t('common.undo'), revert: () => outbox.remove(checkInId, id) });
    },
    edit: ({ id }, game) => outbox.edit(checkInId, id, game),
    remove: deleting.mutate,
    undo: isWindowOpen &&
      lastChange && { label: lastChange.label, onPress: () => undoing.mutate(lastChange.revert) },
  };
}
