import * as Location from 'expo-location';
import { location } from './location.js';

jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const fixWithin = (accuracy) => ({ coords: { latitude: 35.79, longitude: 140.15, accuracy } });

async function ask({ isOn = true, permission = {}, fix = fixWithin(10) }) {
  Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...permission });
  Location.getCurrentPositionAsync.mockResolvedValue(fix);
  const answer = location.current().catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(15_000);
  return answer;
}

test.each([
  ['a good fix', {}, { lat: 35.79, lng: 140.15 }],
  ['services off', { isOn: false, permission: { granted: false } }, 'location-off'],
  ['permission denied', { permission: { granted: false } }, 'location-denied'],
  [
    'reduced accuracy on iOS',
    { permission: { ios: { accuracy: 'reduced' } } },
    'location-approximate',
  ],
  [
    'coarse accuracy on Android',
    { permission: { android: { accuracy: 'coarse' } } },
    'location-approximate',
  ],
  ['a fix too vague to mean anything', { fix: fixWithin(3000) }, 'location-no-fix'],
  ['no fix in 15 seconds', { fix: new Promise(() => {}) }, 'location-no-fix'],
])('%s', async (_name, phone, expected) => {
  expect(await ask(phone)).toEqual(expected);
});
