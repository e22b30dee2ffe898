import { DISPLAY_NAME_MAX, profileSchema } from '@sabacho/functions/models/profile.js';
import { Card } from '../../components/Card.js';
import { FormScreen } from '../../components/FormScreen.js';
import { RegionField } from '../../components/RegionField.js';
import { TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSavingForm } from '../../hooks/forms.js';

export function OnboardingScreen() {
  const { t } = useWording();
  const { profiles, session } = useServices();
  const form = useSavingForm({
    schema: profileSchema,
    defaultValues: { displayName: '', regions: [] },
    save: profiles.create,
  });
  const signOut = { icon: 'logout', label: t('settings.signOut'), onPress: session.signOut };
  return (
    <FormScreen root form={form} title={t('onboarding.title')} actions={[signOut]}>
      <Card>
        <TextField
          form={form}
          name="displayName"
          label={t('profile.displayName')}
          hint={t('onboarding.nameHint')}
          max={DISPLAY_NAME_MAX}
        />
      </Card>
      <RegionField form={form} />
    </FormScreen>
  );
}
