import * as SecureStore from 'expo-secure-store';
import v1 from '../../tests/services/formats/v1.json';
import { keyStore } from './keyStore.js';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

test('finds the device key of format version 1', async () => {
  SecureStore.getItemAsync.mockImplementation(async (name) => v1.secureStore[name] ?? null);
  expect(await keyStore.read()).toMatch(/^[0-9a-f]{64}$/);
});
