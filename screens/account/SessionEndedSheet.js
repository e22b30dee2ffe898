import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';

/** Tells the player why the server signed this phone out. */
export function SessionEndedSheet() {
  const { t } = useWording();
  const { session } = useServices();
  const notice = useStore(session.store, (state) => state.notice);
  if (!notice) return null;
  return (
    <Sheet
      padded
      title={t('signIn.ended')}
      onClose={session.dismissNotice}
      footer={<Button label={t('common.ok')} onPress={session.dismissNotice} />}
    >
      <Text>{t(`errors.${notice}`)}</Text>
    </Sheet>
  );
}
