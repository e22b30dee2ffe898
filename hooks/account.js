import { useNavigation } from '@react-navigation/native';
import { useServices } from '../contexts/ServicesContext.js';
import { useViewer } from '../contexts/ViewerContext.js';
import { useOwnQuery } from './queries.js';

export const useAccount = () => useOwnQuery(useServices().account.query);

/** Wraps an action that needs an account: for a visitor it opens Sign-in instead. */
export function useSignInFirst() {
  const navigation = useNavigation();
  const { uid } = useViewer();
  return (action) => (uid ? action : () => navigation.navigate('SignIn'));
}
