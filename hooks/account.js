import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext.js';
import { useViewer } from '../contexts/ViewerContext.js';
import { useAccountPreference } from './preferences.js';
import { useOwnQuery } from './queries.js';

/** A code counts as saved only on the player's word: its reply can be lost, or its screen left unread. */
export function useTransferCode() {
  const { account } = useServices();
  const hasCode = useOwnQuery(account.query).data?.hasTransferCode;
  const [isUnconfirmed, setUnconfirmed] = useAccountPreference('isCodeUnconfirmed');
  const making = useMutation({
    async mutationFn() {
      await setUnconfirmed(true);
      return account.createTransferCode();
    },
    gcTime: 0,
  });
  return {
    hasCode,
    needsSaving: hasCode === false || Boolean(isUnconfirmed),
    making,
    confirmSaved: () => setUnconfirmed(false),
  };
}

/** Wraps an action that needs an account: for a visitor it opens Sign-in instead. */
export function useSignInFirst() {
  const navigation = useNavigation();
  const { uid } = useViewer();
  return (action) => (uid ? action : () => navigation.navigate('SignIn'));
}
