import { NOTES_MAX, REPORT_REASONS, reportSchema } from '@sabacho/functions/models/inquiry.js';
import { useController } from 'react-hook-form';
import { Card, RowCard, Section } from '../../components/Card.js';
import { FormScreen } from '../../components/FormScreen.js';
import { optionRows } from '../../components/Menu.js';
import { Row } from '../../components/Row.js';
import { FieldError, TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useScreenForm } from '../../hooks/forms.js';

export function ReportScreen({ route }) {
  const { t } = useWording();
  const { operatorInbox } = useServices();
  const form = useScreenForm({
    schema: reportSchema,
    defaultValues: { reportedProfileId: route.params.profileId, reason: '', notes: '' },
    save: operatorInbox.sendReport,
    savedMessage: t('report.sent'),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  const options = REPORT_REASONS.map((reason) => ({
    value: reason,
    label: t(`report.reasons.${reason}`),
  }));

  return (
    <FormScreen form={form} title={t('report.title')} submitLabel={t('common.send')}>
      <Section title={t('report.reason')}>
        <RowCard role="radiogroup" aria-label={t('report.reason')}>
          {optionRows({ options, value: field.value, onChange: field.onChange }).map((row) => (
            <Row key={row.title} {...row} />
          ))}
        </RowCard>
      </Section>
      <FieldError error={fieldState.error} />
      <Card>
        <TextField
          multiline
          form={form}
          name="notes"
          label={t('report.notes')}
          hint={t('report.notesHint')}
          max={NOTES_MAX}
        />
      </Card>
    </FormScreen>
  );
}
