import { COUNT_MAX, gameSchema } from '@sabacho/functions/models/game.js';
import { chunk, range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button.js';
import { Key, KeyRow } from '../../components/Key.js';
import { Sheet } from '../../components/Sheet.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSavingForm } from '../../hooks/forms.js';
import { SPACE } from '../../theme/index.js';
import { parseTypedCount } from '../../utils/numbers.js';

const QUICK_COUNTS = [0, 1, 2, 3, 4];
const LARGER_COUNT_ROWS = chunk(range(QUICK_COUNTS.length, COUNT_MAX + 1), 5);

const schema = z.object({
  count: z.string().transform(parseTypedCount).pipe(gameSchema.shape.kills),
});

function LargerCounts({ label, value, onPick }) {
  const { t } = useWording();
  const form = useSavingForm({
    schema,
    defaultValues: { count: '' },
    save: ({ count }) => onPick(count),
  });
  return (
    <>
      <TextField
        form={form}
        name="count"
        label={t('log.typeCount', { max: COUNT_MAX })}
        max={COUNT_MAX}
        inputMode="numeric"
        onSubmitEditing={form.submit}
        beside={<Button compact kind="secondary" label={t('common.ok')} onPress={form.submit} />}
      />
      <Stack role="radiogroup" aria-label={label} gap="sm" style={styles.grid}>
        {LARGER_COUNT_ROWS.map((counts) => (
          <KeyRow key={counts[0]}>
            {counts.map((count) => (
              <Key
                key={count}
                text={count}
                selected={count === value}
                onPress={() => onPick(count)}
              />
            ))}
          </KeyRow>
        ))}
      </Stack>
    </>
  );
}

/** Kills or deaths: one tap up to 4, and two for anything up to 99. */
export function CountKeys({ label, value, onChange }) {
  const { t } = useWording();
  const { haptics } = useServices();
  const [isOpen, setOpen] = useState(false);
  const isLarge = !QUICK_COUNTS.includes(value);

  function pick(count) {
    haptics.tick();
    setOpen(false);
    onChange(count);
  }

  return (
    <Stack gap="xs">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <KeyRow role="radiogroup" aria-label={label}>
        {QUICK_COUNTS.map((count) => (
          <Key
            key={count}
            text={count}
            label={`${label} ${count}`}
            selected={count === value}
            onPress={() => pick(count)}
          />
        ))}
        <Key
          text={isLarge ? value : '+'}
          label={isLarge ? `${label} ${value}` : t('log.moreOf', { label })}
          selected={isLarge}
          onPress={() => setOpen(true)}
        />
      </KeyRow>
      {isOpen && (
        <Sheet padded title={label} onClose={() => setOpen(false)}>
          <LargerCounts label={label} value={value} onPick={pick} />
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ grid: { paddingBottom: SPACE.lg } });
