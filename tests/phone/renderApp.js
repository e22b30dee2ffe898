import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';
import App from '../../App.js';
import { commonDevice } from '../../services/device/common.js';
import { phoneDevice } from '../../services/device/phone.js';
import { push } from '../../services/device/push.js';
import { AppError } from '../../services/errors.js';
import { createServices } from '../../services/index.js';
import { memoryDevice } from '../support/memoryDevice.js';

const offline = () => Promise.reject(new AppError('offline'));

function offlineBackend(uid) {
  const currentUser = { uid };
  let ids = 0;
  return {
    auth: { currentUser, onAuthStateChanged: (listener) => listener(currentUser) },
    status: createStore(() => ({ reachable: false, refusals: 0 })),
    newId: () => `id${++ids}`,
    read: offline,
    list: offline,
    write: offline,
    call: offline,
  };
}

/** The whole app on the phone's own device parts, offline, with `cached` queries, opened by a link. */
export async function renderApp({ uid, path, cached }) {
  const crashReporter = { capture: jest.fn() };
  const services = createServices({
    ...commonDevice,
    ...phoneDevice,
    ...memoryDevice(),
    backend: offlineBackend(uid),
    links: { ...commonDevice.links, to: (target) => `sabacho://${target}` },
    crashReporter,
    push,
  });
  await services.ready;
  for (const [queryKey, data] of cached) services.queryClient.setQueryData(queryKey, data);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(services.links.to(path));
  await renderAsync(<App services={services} />);
  return services;
}
