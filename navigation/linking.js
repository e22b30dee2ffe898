import { mapValues } from 'es-toolkit';
import { PLAYER_ROUTES, PUBLIC_ROUTES, TABS, VISITOR_ROUTES } from './routes.js';

const pathsOf = (routes) => mapValues(routes, ({ path }) => path);

export const linkingFor = (links) => ({
  // Expo Go's links start with the first, and a release's with the second.
  prefixes: [links.to('/'), links.to('')],
  config: {
    // Under every linked screen, so that Back always has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(TABS) },
      ...pathsOf({ ...PUBLIC_ROUTES, ...VISITOR_ROUTES, ...PLAYER_ROUTES }),
    },
  },
});
