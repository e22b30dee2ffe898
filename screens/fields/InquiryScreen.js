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
import { LoadedScreen } from '../../components/LoadedScreen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCatalogueRow } from '../../hooks/catalogue.js';
import { useScreenForm } from '../../hooks/forms.js';
import { PrefectureChip } from './PrefectureChip.js';

const schema = inquirySchema
  .extend({
    prefecture: z.string().transform((code) => code || undefined),
    sendsPosition: z.boolean(),
  })
  .refine(({ fieldId, sendsPosition, notes }) => !fieldId || sendsPosition || notes !== '', {
    path: ['sendsPosition'],
    message: 'positionOrNote',
  });

function PrefectureField({ form }) {
  const { t } = useWording();
  const prefecture = useWatch({ control: form.control, name: 'prefecture' });
  return (
    <Stack row gap="md">
      <Text variant="label">{t('fields.prefecture')}</Text>
      <PrefectureChip
        noneLabel={t('common.notSet')}
        value={prefecture}
        onChange={(code) => form.setValue('prefecture', code ?? '', { shouldDirty: true })}
      />
    </Stack>
  );
}

function InquiryForm({ field, title }) {
  const { t } = useWording();
  const { operatorInbox, location } = useServices();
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
      operatorInbox.sendInquiry({ ...inquiry, ...(sendsPosition && (await location.current())) }),
    savedMessage: t('inquiry.sent'),
  });

  return (
    <FormScreen form={form} title={title} submitLabel={t('common.send')}>
      <RowCard>
        <Stack pad="lg">
          <Text variant="small">{t(field ? 'inquiry.correctIntro' : 'inquiry.missingIntro')}</Text>
        </Stack>
        <CheckField
          form={form}
          name="sendsPosition"
          title={t('inquiry.sendPosition')}
          subtitle={t('inquiry.sendPositionHint')}
        />
      </RowCard>
      <Card>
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
    </FormScreen>
  );
}

/** Asks for a missing field, or with a `fieldId` corrects the position of a listed one. */
export function InquiryScreen({ route }) {
  const { t } = useWording();
  const fieldId = route.params?.fieldId;
  const query = useCatalogueRow('fields', fieldId);
  if (!fieldId) return <InquiryForm title={t('inquiry.missing')} />;
  return (
    <LoadedScreen
      query={query}
      title={t('inquiry.correct')}
      missing={{ title: t('errors.field-not-found') }}
    >
      {(field) => <InquiryForm field={field} title={t('inquiry.correct')} />}
    </LoadedScreen>
  );
}
