import {
  INQUIRY_FIELD_NAME_MAX,
  inquirySchema,
  NOTES_MAX,
} from '@sabacho/functions/models/inquiry.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card, RowCard } from '../../components/Card.js';
import { CheckField } from '../../components/CheckField.js';
import { FormScreen } from '../../components/FormScreen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCatalogueById } from '../../hooks/catalogue.js';
import { useNewId, useScreenForm } from '../../hooks/forms.js';
import { PrefectureChip } from './PrefectureChip.js';

const schema = inquirySchema.extend({
  prefecture: z.string().transform((code) => code || undefined),
  sendsPosition: z.boolean(),
});

function PrefectureField({ form }) {
  const { t } = useWording();
  const prefecture = useWatch({ control: form.control, name: 'prefecture' });
  return (
    <Stack row>
      <PrefectureChip
        noneLabel={t('common.notSet')}
        value={prefecture}
        onChange={(code) => form.setValue('prefecture', code ?? '', { shouldDirty: true })}
      />
    </Stack>
  );
}

/** Asks for a missing field, or with a `fieldId` corrects the position of a listed one. */
export function InquiryScreen({ route }) {
  const { t } = useWording();
  const { operatorInbox, location } = useServices();
  const field = useCatalogueById('fields').get(route.params?.fieldId);
  const id = useNewId();

  const form = useScreenForm({
    schema,
    defaultValues: {
      fieldName: field?.name ?? '',
      prefecture: field?.prefecture ?? '',
      notes: '',
      fieldId: field?.id,
      sendsPosition: false,
    },
    save: async ({ sendsPosition, ...inquiry }) =>
      operatorInbox.sendInquiry(id, {
        ...inquiry,
        ...(sendsPosition && (await location.current())),
      }),
    savedMessage: t('inquiry.sent'),
  });

  return (
    <FormScreen
      form={form}
      title={t(field ? 'inquiry.correct' : 'inquiry.missing')}
      submitLabel={t('common.send')}
    >
      <Card>
        <Text variant="small" tone="muted">
          {t(field ? 'inquiry.correctIntro' : 'inquiry.missingIntro')}
        </Text>
        <TextField
          form={form}
          name="fieldName"
          label={t('inquiry.fieldName')}
          max={INQUIRY_FIELD_NAME_MAX}
        />
        <PrefectureField form={form} />
        <TextField
          multiline
          form={form}
          name="notes"
          label={t('inquiry.notes')}
          hint={t('inquiry.notesHint')}
          max={NOTES_MAX}
        />
      </Card>
      {field && (
        <RowCard>
          <CheckField
            form={form}
            name="sendsPosition"
            title={t('inquiry.sendPosition')}
            subtitle={t('inquiry.sendPositionHint')}
          />
        </RowCard>
      )}
    </FormScreen>
  );
}
