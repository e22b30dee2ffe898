import { GAME_MODES } from '@sabacho/functions/models/game.js';
import { uniq } from 'es-toolkit';
import { Chip, ChipBar } from '../../components/Chip.js';
import { OptionChip } from '../../components/Menu.js';
import { Stack } from '../../components/Stack.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useOwnEquipment } from '../../hooks/profile.js';
import { NONE } from '../../hooks/queries.js';
import { activeGuns } from '../../utils/equipment.js';
import { CountKeys } from './CountKeys.js';

/** All of a game but its result. `onChange` gets the fields that changed. */
export function GameFields({ game, onChange }) {
  const { t } = useWording();
  const equipment = useOwnEquipment().data ?? NONE;
  // A past game may have been played with a gun that has since been retired.
  const guns = uniq([
    ...activeGuns(equipment),
    ...equipment.filter(({ id }) => id === game.equipmentId),
  ]);
  return (
    <Stack gap="xs">
      <ChipBar bleed>
        <Chip
          role="checkbox"
          icon={game.tookFlag ? 'flag' : 'flag-outline'}
          label={t('log.tookFlag')}
          selected={game.tookFlag}
          onPress={() => onChange({ tookFlag: game.tookFlag ? undefined : true })}
        />
        <OptionChip
          title={t('log.mode')}
          noneLabel={t('common.notSet')}
          highlighted={false}
          options={GAME_MODES.map((mode) => ({ value: mode, label: t(`modes.${mode}`) }))}
          value={game.mode}
          onChange={(mode) => onChange({ mode })}
        />
        {guns.length > 0 && (
          <OptionChip
            title={t('log.gun')}
            noneLabel={t('common.notSet')}
            highlighted={false}
            options={guns.map(({ id, name }) => ({ value: id, label: name }))}
            value={game.equipmentId}
            onChange={(equipmentId) => onChange({ equipmentId })}
          />
        )}
      </ChipBar>
      <CountKeys
        label={t('stats.kills')}
        value={game.kills}
        onChange={(kills) => onChange({ kills })}
      />
      <CountKeys
        label={t('stats.deaths')}
        value={game.deaths}
        onChange={(deaths) => onChange({ deaths })}
      />
    </Stack>
  );
}
