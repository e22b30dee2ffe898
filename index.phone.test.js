import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { getApp } from 'firebase/app';
import { readSettings } from './services/settings.js';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(() => {
    throw new Error('Sentry is unreachable');
  }),
  captureException: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('./app.config.js').default },
}));
// No request may leave, so the two reads are answered here: one field, and nothing else.
jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  const field = {
    name: 'Cedar Ridge',
    prefecture: '12',
    addressText: '1 Ridge Road',
    lat: 35,
    lng: 140,
  };
  const isForFields = (query) =>
    firestore.queryEqual(query, firestore.collection(query.firestore, 'fields'));
  return {
    ...firestore,
    getDocFromServer: async () => ({ exists: () => false }),
    getDocsFromServer: async (query) => ({
      docs: isForFields(query) ? [{ id: 'ridge', data: () => field }] : [],
    }),
  };
});
jest.useFakeTimers();

test('a missing setting stops the app with its name', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  expect(readSettings).toThrow(/cannot start without .*EXPO_PUBLIC_FIREBASE_PROJECT_ID/);
});

test('the production entry starts from its settings, even when Sentry fails', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example/1',
    EXPO_PUBLIC_SUPPORT_URL: 'https://support.example/',
  });
  const register = jest.spyOn(AppRegistry, 'registerComponent');

  require('./index.js');
  const Root = register.mock.lastCall[1]();
  await renderAsync(<Root />);

  expect(await screen.findByText('No articles yet')).toBeOnTheScreen();
  expect(getApp().options.projectId).toBe('demo-entry');
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: 'https://key@sentry.example/1' }),
  );
  expect(AsyncStorage.getItem).toHaveBeenCalledWith(expect.stringMatching(/^firebase:authUser:/));

  fireEvent.press(screen.getByLabelText('Fields'));
  fireEvent.press(await screen.findByText('Cedar Ridge'));
  expect(await screen.findByText('1 Ridge Road')).toBeOnTheScreen();
  // There is no Google Maps key here, and only Android needs one.
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(Sentry.captureException).not.toHaveBeenCalled();
});
