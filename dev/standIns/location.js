import { hasPosition } from '@sabacho/functions/models/checkIn.js';
import { showToast } from '../../hooks/feedback.js';
import { DEADLINE_MS } from '../../services/deadline.js';
import { AppError } from '../../services/errors.js';
import { searchFields } from '../../utils/fields.js';
import { controls } from '../controls.js';

const METRES_PER_DEGREE = 111_195;

export const POSITIONS = {
  atField: { label: 'At the field', metresAway: 0 },
  near: { label: '300 m away', metresAway: 300 },
  far: { label: '5 km away', metresAway: 5000 },
  denied: { label: 'Denied', error: 'location-denied' },
  off: { label: 'Services off', error: 'location-off' },
  approximate: { label: 'Approximate', error: 'location-approximate' },
  noFix: { label: 'No fix', error: 'location-no-fix' },
  own: { label: 'This device’s own' },
};

export const chosenField = (fields, fieldName) =>
  searchFields(fields, { query: fieldName }).flat().find(hasPosition);

// In a browser the address names the field on screen, so Check in works on any field that is opened.
const fieldOnScreen = (fields) =>
  fields.find(
    (field) => hasPosition(field) && globalThis.location?.pathname === `/fields/${field.id}`,
  );

export const browserLocation = {
  current: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) =>
          reject(
            new AppError(
              error.code === error.PERMISSION_DENIED ? 'location-denied' : 'location-no-fix',
            ),
          ),
        { maximumAge: 0, timeout: DEADLINE_MS, enableHighAccuracy: true },
      ),
    ),
  openSettings: async () => showToast('A phone opens its settings here.'),
};

export const createPanelLocation = ({ readFields, deviceLocation }) => ({
  ...deviceLocation,

  async current() {
    const { position, fieldName } = controls.getState();
    const { metresAway, error } = POSITIONS[position];
    if (error) throw new AppError(error);
    if (metresAway === undefined) return deviceLocation.current();

    const fields = await readFields();
    const field = fieldOnScreen(fields) ?? chosenField(fields, fieldName);
    if (!field) throw new AppError('location-no-fix');
    return { lat: field.lat + metresAway / METRES_PER_DEGREE, lng: field.lng };
  },
});
