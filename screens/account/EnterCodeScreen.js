import { transferCodeSchema } from '@sabacho/functions/models/transferCode.js';
import { z } from 'zod';
import { Card } from '../../components/Card.js';
import { FormScreen } from '../../components/FormScreen.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { useConfirm } from '../../contexts/ConfirmContext.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSavingForm } from '../../hooks/forms.js';

const schema = z.object({ code: transferCodeSchema });

export function EnterCodeScreen() {
  const { t } = useWording();
  const { session } = useServices();
  const confirm = useConfirm();

  async function redeem({ code }) {
    try {
      await session.signInWithCode({ code });
    } catch (error) {
      if (error.code !== 'key-has-account') throw error;
      if (await confirm('replaceAccount')) await session.signInWithCode({ code, replace: true });
    }
  }

  const form = useSavingForm({ schema, defaultValues: { code: '' }, save: redeem });
  return (
    <FormScreen form={form} title={t('transfer.enterTitle')} submitLabel={t('transfer.redeem')}>
      <Card>
        <Text>{t('transfer.enterIntro')}</Text>
        <TextField
          form={form}
          name="code"
          label={t('transfer.title')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
