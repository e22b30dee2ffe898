import { GAME_MODES, GAME_RESULTS } from '@sabacho/functions/models/game.js';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useAccountPreference } from '../../hooks/preferences.js';
import { useOwnEquipment } from '../../hooks/profile.js';
import { NONE } from '../../hooks/queries.js';
import { SPACE } from '../../theme/index.js';
import { activeGuns } from '../../utils/equipment.js';
import { GameFields } from './GameFields.js';

const BLANK = { kills: 0, deaths: 0 };

/** The mode and gun of the last game. Until the player picks a gun, or none, it is the main one. */
function useLoadout() {
  const [remembered, remember] = useAccountPreference('loadout');
  const guns = activeGuns(useOwnEquipment().data ?? NONE);
  const gun = remembered?.hasNoGun
    ? undefined
    : (guns.find(({ id }) => id === remembered?.equipmentId) ?? guns.find(({ main }) => main));
  const mode = GAME_MODES.find((known) => known === remembered?.mode);

  function change(choice) {
    if ('mode' in choice) remember({ ...remembered, ...choice });
    if ('equipmentId' in choice)
      remember({ ...remembered, ...choice, hasNoGun: !choice.equipmentId });
  }
  return [{ mode, equipmentId: gun?.id }, change];
}

/** The Add game form: kills, deaths, and the result, which saves it. `onAdd` resolves once it is stored. */
export const GamePad = memo(function GamePad({ onAdd }) {
  const { t } = useWording();
  const [entry, setEntry] = useState(BLANK);
  const [loadout, changeLoadout] = useLoadout();
  const game = { ...entry, ...loadout };
  // Plain state: a mutation would redraw every key twice between the tap and the listed game.
  const [error, setError] = useState(null);

  function change(fields) {
    changeLoadout(fields);
    setEntry((before) => ({ ...before, ...fields }));
  }

  function add(result) {
    setEntry(BLANK);
    setError(null);
    onAdd({ ...game, result }).catch((failure) => {
      setEntry(game);
      setError(failure);
    });
  }

  return (
    <Stack role="form" aria-label={t('log.addGame')} gap="xs" style={styles.pad}>
      <GameFields game={game} onChange={change} />
      <Text variant="label" tone="muted">
        {t('log.addGameAs')}
      </Text>
      <Stack row gap="sm">
        {GAME_RESULTS.map((result) => (
          <Button
            key={result}
            fill
            deliberate
            kind={result}
            label={t(`results.${result}`)}
            onPress={() => add(result)}
          />
        ))}
      </Stack>
      <ErrorNotice error={error} />
    </Stack>
  );
});

const styles = StyleSheet.create({ pad: { marginTop: -SPACE.xs } });
