import { useMutation } from '@tanstack/react-query';
import { useWording } from '../contexts/LanguageContext.js';
import { useCatchUp, useIsOffline } from '../hooks/connectivity.js';
import { Notice } from './Notice.js';

export function OfflineBanner() {
  const { t } = useWording();
  const retrying = useMutation({ mutationFn: useCatchUp() });
  if (!useIsOffline()) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      message={t('common.offline')}
      actions={[{ label: t('common.retry'), busy: retrying.isPending, onPress: retrying.mutate }]}
      banner
    />
  );
}
