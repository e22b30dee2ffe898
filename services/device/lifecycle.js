import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Left alone, react-query believes that a phone is always online and always in front. */
export function watchLifecycle() {
  // NetInfo would otherwise poll a Google address. The app's own requests tell it as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}
