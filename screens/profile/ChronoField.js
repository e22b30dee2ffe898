import { BB_WEIGHT_G, equipmentSchema, VELOCITY_MPS } from '@sabacho/functions/models/equipment.js';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card, Section } from '../../components/Card.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { muzzleEnergy } from '../../utils/chrono.js';
import { twoPlaces } from '../../utils/format.js';
import { parseChrono } from './equipmentForm.js';
import { EnergyWarning } from './EquipmentRow.js';

export function ChronoField({ form }) {
  const { t } = useWording();
  const typed = useWatch({ control: form.control, name: 'chrono' });
  const chrono = equipmentSchema.shape.chrono.safeParse(parseChrono(typed)).data;
  return (
    <Section title={t('chrono.title')}>
      <Card>
        <Stack row gap="md" style={styles.pair}>
          <Stack fill>
            <TextField
              form={form}
              name="chrono.bbWeightG"
              label={t('chrono.bbWeight')}
              inputMode="decimal"
              {...BB_WEIGHT_G}
            />
          </Stack>
          <Stack fill>
            <TextField
              form={form}
              name="chrono.velocityMps"
              label={t('chrono.velocity')}
              inputMode="decimal"
              {...VELOCITY_MPS}
            />
          </Stack>
        </Stack>
        {chrono && (
          <Text variant="figure">
            {t('units.joules', { value: twoPlaces(muzzleEnergy(chrono)) })}
          </Text>
        )}
        <EnergyWarning chrono={chrono} />
        <Text variant="caption" tone="muted">
          {t('chrono.hint')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
