import { useNavigation } from '@react-navigation/native';
import { ErrorNotice } from '../../components/Notice.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/feedback.js';

const FIXED_IN_SETTINGS = ['location-denied', 'location-approximate'];

/** Why a check-in failed, with the way forward that suits the cause. */
export function CheckInProblem({ error, fieldId }) {
  const { t } = useWording();
  const { location } = useServices();
  const navigation = useNavigation();
  const openingSettings = useAction(() => location.openSettings());
  const actions = [
    FIXED_IN_SETTINGS.includes(error?.code) && {
      role: 'link',
      label: t('checkIn.openSettings'),
      onPress: openingSettings.mutate,
    },
    error?.code === 'too-far' && {
      label: t('checkIn.iAmHere'),
      onPress: () => navigation.navigate('Inquiry', { fieldId }),
    },
  ];
  return <ErrorNotice error={error} actions={actions} />;
}
