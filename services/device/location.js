import { CHECK_IN_RADIUS_M } from '@sabacho/functions/models/checkIn.js';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { withDeadline } from '../deadline.js';
import { AppError } from '../errors.js';

const isApproximate = ({ ios, android }) =>
  ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';

export const location = {
  async current() {
    // Asked first, because iOS reports the permission as denied while the service is off.
    if (!(await Location.hasServicesEnabledAsync())) throw new AppError('location-off');
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) throw new AppError('location-denied');
    if (isApproximate(permission)) throw new AppError('location-approximate');

    const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    const { coords } = await withDeadline(fix).catch((cause) => {
      throw new AppError('location-no-fix', {}, cause);
    });
    if (coords.accuracy > CHECK_IN_RADIUS_M) throw new AppError('location-no-fix');
    return { lat: coords.latitude, lng: coords.longitude };
  },

  openSettings: () => Linking.openSettings(),
};
