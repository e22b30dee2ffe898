import { EQUIPMENT_CATEGORIES } from '@sabacho/functions/models/equipment.js';
import { Row } from '../../components/Row.js';
import { Stack } from '../../components/Stack.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { ENERGY_LIMIT_J, energyWarning } from '../../utils/chrono.js';
import { CATEGORY_ICONS } from '../../utils/equipment.js';
import { dotted } from '../../utils/format.js';

export function EnergyWarning({ chrono }) {
  const { t } = useWording();
  const warning = chrono && energyWarning(chrono);
  if (!warning) return null;
  return (
    <Stack row>
      <Tag
        mood={warning === 'over' ? 'error' : 'warning'}
        icon="alert-outline"
        label={t(`chrono.${warning}`, { limit: ENERGY_LIMIT_J })}
      />
    </Stack>
  );
}

/** `record` is the owner's tally with this gun, which nobody else is shown. */
export function EquipmentRow({ entry, record, ...row }) {
  const { t, format } = useWording();
  const { category, name, note, main, retired, chrono } = entry;
  return (
    <Row
      icon={CATEGORY_ICONS[category]}
      title={name}
      subtitle={dotted(
        main && t('equipment.main'),
        retired && t('equipment.retired'),
        chrono && format.chrono(chrono),
      )}
      {...row}
    >
      {Boolean(note) && <Text variant="small">{note}</Text>}
      {record && (
        <Text variant="caption" tone="accentText">
          {dotted(
            t('stats.dayCount', { count: record.days }),
            t('stats.gameCount', { count: record.games }),
            `${t('stats.winRate')} ${format.winRate(record)}`,
            `${t('stats.ratio')} ${format.ratio(record)}`,
          )}
        </Text>
      )}
      <EnergyWarning chrono={chrono} />
    </Row>
  );
}

/** CardList sections of the entries in use, by category. */
export const equipmentSections = (equipment, t) =>
  EQUIPMENT_CATEGORIES.map((category) => ({
    title: t(`categories.${category}`),
    rows: equipment.filter((entry) => entry.category === category && !entry.retired),
  }));
