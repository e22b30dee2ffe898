import { useWording } from '../contexts/LanguageContext.js';
import { useColors } from '../theme/index.js';
import { Stack } from './Stack.js';
import { EmptyState } from './States.js';

export function CrashNotice({ resetErrorBoundary }) {
  const { t } = useWording();
  return (
    <Stack fill role="alert" style={{ backgroundColor: useColors().canvas }}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Stack>
  );
}
