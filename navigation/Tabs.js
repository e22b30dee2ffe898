import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { useWording } from '../contexts/LanguageContext.js';
import { useRequestCount } from '../hooks/connections.js';
import { OpenDayBar } from '../screens/records/OpenDayBar.js';
import { TABS } from './routes.js';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator();

const toneOf = (isFocused) => (isFocused ? 'accentText' : 'muted');

const renderTabBar = (props) => (
  <>
    <OpenDayBar onOpen={(checkInId) => props.navigation.navigate('MatchLog', { checkInId })} />
    <BottomTabBar {...props} />
  </>
);

export function Tabs() {
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const requests = useRequestCount();

  const screenOptions = ({ route: { name } }) => ({
    headerShown: false,
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarIcon: ({ focused }) => <Icon name={TABS[name].icon} tone={toneOf(focused)} />,
    tabBarLabel: ({ focused }) => (
      <Text variant="tab" tone={toneOf(focused)} allowFontScaling={false}>
        {t(`tabs.${name}`)}
      </Text>
    ),
    tabBarBadge: (name === 'MyPage' && requests) || undefined,
    tabBarLabelPosition: 'below-icon',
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
