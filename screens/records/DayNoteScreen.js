import { DAY_NOTE_MAX, dayNote } from '@sabacho/functions/models/checkIn.js';
import { z } from 'zod';
import { Card } from '../../components/Card.js';
import { FormScreen } from '../../components/FormScreen.js';
import { TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useScreenForm } from '../../hooks/forms.js';
import { dayScreen } from './dayScreen.js';

const schema = z.object({ note: dayNote });

function DayNote({ day }) {
  const { t } = useWording();
  const { history } = useServices();
  const form = useScreenForm({
    schema,
    defaultValues: { note: day.note ?? '' },
    save: ({ note }) => history.saveNote(day.id, note),
  });
  return (
    <FormScreen form={form} title={day.fieldName}>
      <Card>
        <TextField
          multiline
          autoFocus
          form={form}
          name="note"
          label={t('note.title')}
          hint={t('note.hint')}
          max={DAY_NOTE_MAX}
        />
      </Card>
    </FormScreen>
  );
}

export const DayNoteScreen = dayScreen(DayNote);
