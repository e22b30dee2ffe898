import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { LoadingState } from '../components/States.js';
import { useWording } from '../contexts/LanguageContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useViewer } from '../contexts/ViewerContext.js';
import { OnboardingScreen } from '../screens/account/OnboardingScreen.js';
import { SignInScreen } from '../screens/account/SignInScreen.js';
import { useScheme } from '../theme/index.js';
import { NAVIGATION_THEMES } from '../theme/libraryThemes.js';
import { linkingFor } from './linking.js';
import { PLAYER_ROUTES, PUBLIC_ROUTES, VISITOR_ROUTES } from './routes.js';
import { Tabs } from './Tabs.js';

const RootStack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

const screensOf = (routes, standIn) =>
  Object.entries(routes).map(([name, { screen }]) => (
    <RootStack.Screen key={name} name={name} component={standIn ?? screen} />
  ));

// What a link to a player's screen shows until there is a player.
const GATES = { visitor: SignInScreen, newcomer: OnboardingScreen };

const screensFor = (stage) => (
  <>
    <RootStack.Screen name="Tabs" component={stage === 'newcomer' ? OnboardingScreen : Tabs} />
    {screensOf(PUBLIC_ROUTES)}
    {stage === 'visitor' && screensOf(VISITOR_ROUTES)}
    {screensOf(PLAYER_ROUTES, GATES[stage])}
  </>
);

export function RootNavigator() {
  const { t } = useWording();
  const { links } = useServices();
  const { uid, stage } = useViewer();
  const theme = NAVIGATION_THEMES[useScheme()];
  const linking = useMemo(() => linkingFor(links), [links]);

  // Each viewer gets a new navigator, so no screen of one account is left for the next. Only the
  // first opens the link that started the app; `awaited` carries a link on through sign-in.
  const viewerKey = `${uid}:${stage}`;
  const [awaited, setAwaited] = useState(null);
  const [start, setStart] = useState(null);
  if (stage !== 'loading' && start?.viewerKey !== viewerKey) {
    const routes = [{ name: 'Tabs' }, ...(uid && awaited ? [awaited] : [])];
    setStart({ viewerKey, state: start ? { routes } : undefined });
    setAwaited(null);
  }

  const noteAwaited = ({ route: { name, params } }) => ({
    focus() {
      if (stage === 'player') return;
      if (name in PLAYER_ROUTES) setAwaited({ name, params });
      if (name === 'Tabs') setAwaited(null);
    },
  });

  if (stage === 'loading' || !start) return <LoadingState />;
  return (
    <NavigationContainer
      key={viewerKey}
      theme={theme}
      linking={linking}
      initialState={start.state}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS} screenListeners={noteAwaited}>
        {screensFor(stage)}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
