import { useNavigation } from '@react-navigation/native';
import { useWording } from '../contexts/LanguageContext.js';
import { useSignInFirst } from '../hooks/account.js';
import { useEntryWindow, useHistory } from '../hooks/records.js';
import { Button } from './Button.js';

export function NearbyButton() {
  const { t } = useWording();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  // While a day is open, Add game is the main action.
  const { isOpen } = useEntryWindow(useHistory().data?.[0]);
  return (
    <Button
      kind={isOpen ? 'secondary' : 'primary'}
      compact={isOpen}
      icon="crosshairs-gps"
      label={t('checkIn.nearby')}
      onPress={signInFirst(() => navigation.navigate('Nearby'))}
    />
  );
}
