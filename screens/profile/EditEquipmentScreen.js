import {
  EQUIPMENT_CATEGORIES,
  EQUIPMENT_NAME_MAX,
  EQUIPMENT_NOTE_MAX,
} from '@sabacho/functions/models/equipment.js';
import { useController } from 'react-hook-form';
import { Card, RowCard } from '../../components/Card.js';
import { CheckField } from '../../components/CheckField.js';
import { Chip } from '../../components/Chip.js';
import { FormScreen } from '../../components/FormScreen.js';
import { LoadedScreen } from '../../components/LoadedScreen.js';
import { Stack } from '../../components/Stack.js';
import { TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCatalogueById } from '../../hooks/catalogue.js';
import { useNewId, useScreenForm } from '../../hooks/forms.js';
import { useOwnEquipment } from '../../hooks/profile.js';
import { useGunRecords } from '../../hooks/records.js';
import { activeGuns } from '../../utils/equipment.js';
import { CatalogueLink } from './CatalogueLink.js';
import { ChronoField } from './ChronoField.js';
import { catalogueEntry, equipmentFormSchema, toFormValues } from './equipmentForm.js';

function EquipmentForm({ entry, title }) {
  const { t } = useWording();
  const { equipment } = useServices();
  const newId = useNewId();
  const id = entry.id ?? newId;
  const form = useScreenForm({
    schema: equipmentFormSchema,
    defaultValues: toFormValues(entry),
    save: (values) => equipment.save({ ...values, id, order: entry.order, retired: entry.retired }),
    savedMessage: t('equipment.saved'),
  });
  const { field: category } = useController({ control: form.control, name: 'category' });
  const isGun = category.value === 'gun';
  // Its games would otherwise be played with a pair of goggles.
  const mustStayGun = useGunRecords().has(id);

  return (
    <FormScreen form={form} title={title}>
      <Card>
        {!mustStayGun && (
          <Stack row wrap gap="sm" role="radiogroup" aria-label={t('equipment.category')}>
            {EQUIPMENT_CATEGORIES.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={t(`categories.${name}`)}
                selected={category.value === name}
                onPress={() => category.onChange(name)}
              />
            ))}
          </Stack>
        )}
        <TextField
          form={form}
          name="name"
          label={t('equipment.name')}
          hint={isGun && t('equipment.nameHint')}
          max={EQUIPMENT_NAME_MAX}
        />
      </Card>
      {isGun && <CatalogueLink form={form} />}
      {isGun && !entry.retired && (
        <RowCard>
          <CheckField
            form={form}
            name="main"
            title={t('equipment.mainGun')}
            subtitle={t('equipment.mainHint')}
          />
        </RowCard>
      )}
      {isGun && <ChronoField form={form} />}
      <Card>
        <TextField
          multiline
          form={form}
          name="note"
          label={t('equipment.note')}
          hint={t('equipment.noteHint')}
          max={EQUIPMENT_NOTE_MAX}
        />
      </Card>
    </FormScreen>
  );
}

/** Edits the entry `equipmentId`, or adds one, starting from the catalogue's `gunId` if given. */
export function EditEquipmentScreen({ route }) {
  const { t, format } = useWording();
  const { equipmentId, gunId } = route.params ?? {};
  const gun = useCatalogueById('guns').get(gunId);
  const title = t(equipmentId ? 'equipment.edit' : 'equipment.add');
  const newEntry = (equipment) => ({
    ...(gun && catalogueEntry(gun, format)),
    main: activeGuns(equipment).length === 0,
  });
  return (
    <LoadedScreen query={useOwnEquipment()} title={title}>
      {(equipment) => (
        <EquipmentForm
          title={title}
          entry={equipment.find(({ id }) => id === equipmentId) ?? newEntry(equipment)}
        />
      )}
    </LoadedScreen>
  );
}
