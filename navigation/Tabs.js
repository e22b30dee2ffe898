import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.js';
import { useWording } from '../contexts/LanguageContext.js';
import { useRequestCount } from '../hooks/connections.js';
import { OpenDayBar } from '../screens/records/OpenDayBar.js';
import { useColors } from '../theme/index.js';
import { TABS } from './routes.js';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => (
  <>
    <OpenDayBar onOpen={(checkInId) => props.navigation.navigate('MatchLog', { checkInId })} />
    <BottomTabBar {...props} />
  </>
);

export function Tabs() {
  const { t } = useWording();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const requests = useRequestCount();

  const screenOptions = ({ route: { name } }) => ({
    headerShown: false,
    title: t(`tabs.${name}`),
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarIcon: ({ focused }) => (
      <Icon name={TABS[name].icon} tone={focused ? 'accentText' : 'muted'} />
    ),
    tabBarBadge: (name === 'MyPage' && requests) || undefined,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  });

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={screenOptions}>
      {Object.entries(TABS).map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}
