import { useWording } from '../contexts/LanguageContext.js';
import { Button } from './Button.js';
import { ErrorNotice } from './Notice.js';
import { Screen, ScreenBody } from './Screen.js';
import { Text } from './Text.js';

/** A screen around a form from hooks/forms.js, with its save button and the reason a save failed. */
export function FormScreen({ form, submitLabel, children, ...screen }) {
  const { t } = useWording();
  // The field at fault can be scrolled out of sight.
  const hasFaults = Object.keys(form.formState.errors).length > 0;
  const footer = (
    <>
      {hasFaults && (
        <Text centred variant="small" tone="bad">
          {t('validation.checkForm')}
        </Text>
      )}
      <ErrorNotice error={form.saving.error} />
      <Button
        label={submitLabel ?? t('common.save')}
        busy={form.saving.isPending}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen footer={footer} {...screen}>
      <ScreenBody>{children}</ScreenBody>
    </Screen>
  );
}
