import { requiredText } from '@sabacho/functions/models/values.js';
import { z } from 'zod';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useSavingForm } from '../../hooks/forms.js';

/** A box that adds one word at a time to a list kept elsewhere. It empties once `onAdd` resolves. */
export function WordField({ label, max, onAdd }) {
  const { t } = useWording();
  const form = useSavingForm({
    schema: z.object({ word: requiredText(max) }),
    defaultValues: { word: '' },
    async save({ word }) {
      await onAdd(word);
      form.reset();
    },
  });
  const button = (
    <Button
      compact
      kind="secondary"
      label={t('common.add')}
      aria-label={`${t('common.add')}: ${label}`}
      busy={form.saving.isPending}
      onPress={form.submit}
    />
  );
  return (
    <>
      <TextField
        form={form}
        name="word"
        label={label}
        max={max}
        autoCapitalize="none"
        onSubmitEditing={form.submit}
        beside={button}
      />
      <ErrorNotice error={form.saving.error} />
    </>
  );
}
