import { ActivityIndicator } from 'react-native';
import { useWording } from '../contexts/LanguageContext.js';
import { useColors } from '../theme/index.js';

export function Spinner({ size = 'small', tone = 'accentText' }) {
  const { t } = useWording();
  return (
    <ActivityIndicator aria-label={t('common.loading')} size={size} color={useColors()[tone]} />
  );
}
