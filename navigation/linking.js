import { mapValues } from 'es-toolkit';
import { PLAYER_ROUTES, PUBLIC_ROUTES, TABS, VISITOR_ROUTES } from './routes.js';

const pathsOf = (routes) => mapValues(routes, ({ path }) => path);

export const linkingFor = (prefix) => ({
  prefixes: [prefix],
  config: {
    // Under every linked screen, so that Back always has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(TABS) },
      Onboarding: 'welcome',
      ...pathsOf({ ...PUBLIC_ROUTES, ...VISITOR_ROUTES, ...PLAYER_ROUTES }),
    },
  },
});
