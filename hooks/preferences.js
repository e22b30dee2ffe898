import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext.js';
import { useViewer } from '../contexts/ViewerContext.js';
import { accountPreferences } from '../services/preferences.js';

export function usePhonePreference(name) {
  const { preferences } = useServices();
  return [
    useStore(preferences.store, (state) => state[name]),
    (value) => preferences.set(name, value),
  ];
}

/** Kept on this phone, apart for each account that signs in on it. */
export function useAccountPreference(name) {
  const { preferences } = useServices();
  const owner = accountPreferences(useViewer().uid);
  const set = (value) => preferences.set(owner, { ...preferences.get(owner), [name]: value });
  return [useStore(preferences.store, (state) => state[owner]?.[name]), set];
}
