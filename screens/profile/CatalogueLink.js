import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { RowCard, Section } from '../../components/Card.js';
import { GunRow } from '../../components/GunRow.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useCatalogueById, useGunSearch } from '../../hooks/catalogue.js';
import { catalogueEntry } from './equipmentForm.js';

const SUGGESTIONS_SHOWN = 5;

function Suggestions({ name, onPick }) {
  const { t } = useWording();
  const { matches } = useGunSearch(useMemo(() => ({ query: name }), [name]));
  if (matches.length === 0) return null;
  return (
    <Section title={t('equipment.fromCatalogue')}>
      <RowCard>
        {matches.slice(0, SUGGESTIONS_SHOWN).map((gun) => (
          <GunRow key={gun.id} gun={gun} onPress={onPick} />
        ))}
        {matches.length > SUGGESTIONS_SHOWN && (
          <Stack pad="md">
            <Text centred variant="caption" tone="muted">
              {t('equipment.moreMatches', { more: matches.length - SUGGESTIONS_SHOWN })}
            </Text>
          </Stack>
        )}
      </RowCard>
    </Section>
  );
}

/** Offers the catalogue's guns that match the typed name, or shows the one that is linked. */
export function CatalogueLink({ form }) {
  const { t, format } = useWording();
  const [name, gunId] = useWatch({ control: form.control, name: ['name', 'gunId'] });
  const linked = useCatalogueById('guns').get(gunId);
  const set = (field, value) =>
    form.setValue(field, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });

  const link = (gun) =>
    Object.entries(catalogueEntry(gun, format)).forEach(([field, value]) => set(field, value));

  if (!linked) return name.trim() !== '' && <Suggestions name={name} onPick={link} />;
  return (
    <RowCard>
      <Row
        icon="link-variant"
        title={format.gun(linked)}
        subtitle={t('equipment.linked')}
        controls={
          <IconButton icon="close" label={t('equipment.unlink')} onPress={() => set('gunId', '')} />
        }
      />
    </RowCard>
  );
}
