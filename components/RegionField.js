import { PREFECTURES } from '@sabacho/functions/models/prefectures.js';
import { groupBy } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useWording } from '../contexts/LanguageContext.js';
import { toggled } from '../utils/lists.js';
import { Card, Section } from './Card.js';
import { Chip } from './Chip.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { FieldError } from './TextField.js';

const AREAS = Object.entries(groupBy(PREFECTURES, ({ area }) => area));

/** The `regions` of a profile form: the 47 prefectures, by area. */
export function RegionField({ form }) {
  const { t, format } = useWording();
  const { field, fieldState } = useController({ control: form.control, name: 'regions' });
  return (
    <Section title={t('profile.regions')}>
      <Card>
        <Text variant="small" tone="muted">
          {t('profile.regionsHint')}
        </Text>
        <FieldError error={fieldState.error} />
        {AREAS.map(([area, prefectures]) => (
          <Stack key={area} role="group" aria-label={t(`areas.${area}`)}>
            <Text variant="label">{t(`areas.${area}`)}</Text>
            <Stack row wrap gap="sm">
              {prefectures.map(({ code }) => (
                <Chip
                  key={code}
                  role="checkbox"
                  label={format.prefecture(code)}
                  selected={field.value.includes(code)}
                  onPress={() => field.onChange(toggled(field.value, code).sort())}
                />
              ))}
            </Stack>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
