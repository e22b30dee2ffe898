import { useStore } from 'zustand';
import { Notice } from '../../components/Notice.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useErrorText } from '../../hooks/feedback.js';
import { useSendingState } from '../../hooks/records.js';
import { isUnsent } from '../../utils/gameRows.js';

/** Takes the offline banner's place while drafts are stuck, with the reason and Send now. */
export function SendingBanner() {
  const { t } = useWording();
  const { outbox, drafts } = useServices();
  const errorText = useErrorText();
  const { sending, error } = useSendingState();
  const unsent = useStore(drafts.store, (state) => state.drafts.filter(isUnsent).length);
  const unreadable = useStore(drafts.store, (state) => state.unreadable.length);

  if (error && unsent > 0) {
    return (
      <Notice
        banner
        icon="cloud-off-outline"
        message={errorText(error)}
        detail={t('log.unsentCount', { unsent })}
        actions={[{ label: t('log.sendNow'), busy: sending, onPress: outbox.send }]}
      />
    );
  }
  if (unreadable > 0) {
    return (
      <Notice
        banner
        mood="error"
        message={t('log.unreadable', { count: unreadable })}
        actions={[{ label: t('common.ok'), onPress: drafts.discardUnreadable }]}
      />
    );
  }
  return <OfflineBanner />;
}
