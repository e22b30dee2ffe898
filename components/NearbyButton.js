import { useNavigation } from '@react-navigation/native';
import { useWording } from '../contexts/LanguageContext.js';
import { useSignInFirst } from '../hooks/account.js';
import { Button } from './Button.js';

export function NearbyButton() {
  const { t } = useWording();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  return (
    <Button
      icon="crosshairs-gps"
      label={t('checkIn.nearby')}
      onPress={signInFirst(() => navigation.navigate('Nearby'))}
    />
  );
}
