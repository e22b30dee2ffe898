import { useWording } from '../contexts/LanguageContext.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

export function ConfirmSheet({ question, values, onAnswer }) {
  const { t } = useWording();
  const decline = () => onAnswer(false);
  const footer = (
    <Stack row gap="sm">
      <Button fill kind="secondary" label={t('common.cancel')} onPress={decline} />
      <Button
        fill
        deliberate
        kind="loss"
        label={t(`confirm.${question}.action`)}
        onPress={() => onAnswer(true)}
      />
    </Stack>
  );
  return (
    <Sheet padded title={t(`confirm.${question}.title`, values)} footer={footer} onClose={decline}>
      <Text>{t(`confirm.${question}.body`, values)}</Text>
    </Sheet>
  );
}
