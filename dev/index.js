import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from '../App.js';
import { createBackend } from '../services/backend.js';
import { commonDevice } from '../services/device/common.js';
import { createServices } from '../services/index.js';
import { openEmulatedFirebase } from './emulatedFirebase.js';
import { DevFrame } from './panel/DevFrame.js';
import { portsFrom } from './ports.js';
import { createPanelLocation } from './standIns/location.js';
import { createPanelMediaStore } from './standIns/mediaStore.js';
import { push } from './standIns/push.js';

// Required, not imported: the phone's map crashes a browser as soon as it is loaded.
const device =
  Platform.OS === 'web'
    ? require('./standIns/browser.js').browserDevice
    : require('../services/device/phone.js').phoneDevice;

const [host, port] = (
  Platform.OS === 'web' ? window.location.host : Constants.expoConfig.hostUri
).split(':');
const backend = createBackend(
  openEmulatedFirebase({ host, ports: portsFrom(port), persistence: device.authPersistence }),
);

const readFields = async () =>
  (await services.queryClient.ensureQueryData(services.catalogue.query('fields'))).rows;

const services = createServices({
  ...commonDevice,
  ...device,
  backend,
  // eslint-disable-next-line no-console -- this stands in for Sentry
  crashReporter: { capture: (error) => console.error(error) },
  location: createPanelLocation({ readFields, deviceLocation: device.location }),
  mediaStore: createPanelMediaStore(backend),
  push,
});

registerRootComponent(() => (
  <DevFrame services={services}>
    <App services={services} />
  </DevFrame>
));
