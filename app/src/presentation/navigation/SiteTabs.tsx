import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, Icon, type IconName, Loaded } from '../components';
import { SPACE, TYPE, TYPEFACE } from '../constants/theme';
import { useRemote, useTheme } from '../hooks';
import { SiteContext } from '../providers/SiteContext';
import { useSession } from '../store/session.store';
import { closeSite, siteStore } from '../store/sites.store';
import { supportContactsStore } from '../store/support.store';
import { SITE_SCREENS } from './all-screens';
import type { ScreenName } from './params';
import { ScreenStack } from './ScreenStack';

interface Tab {
  title: string;
  first: ScreenName;
  icon: IconName;
  activeIcon: IconName;
}

const TABS: Tab[] = [
  {
    title: 'Home',
    first: 'Dashboard',
    icon: 'home-outline',
    activeIcon: 'home',
  },
  {
    title: 'History',
    first: 'History',
    icon: 'chart-box-outline',
    activeIcon: 'chart-box',
  },
  {
    title: 'Charger',
    first: 'Charger',
    icon: 'car-electric-outline',
    activeIcon: 'car-electric',
  },
  {
    title: 'Devices',
    first: 'Devices',
    icon: 'power-plug-outline',
    activeIcon: 'power-plug',
  },
  {
    title: 'Settings',
    first: 'Settings',
    icon: 'cog-outline',
    activeIcon: 'cog',
  },
];
const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator();

const routeNameOf = ({ title }: Tab): string => `${title}Tab`;

function optionsOf({
  title,
  icon,
  activeIcon,
}: Tab): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : icon} color={color} />
    ),
  };
}

function TabNavigator({
  openingScreen,
}: {
  openingScreen: ScreenName;
}): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const root = useContext(NavigationContainerRefContext);
  const ownTab = TABS.find(({ first }) => first === openingScreen);
  // A screen that has no tab of its own opens over the Dashboard.
  useEffect(() => {
    if (!ownTab) root?.dispatch(StackActions.push(openingScreen));
  }, [root, ownTab, openingScreen]);

  return (
    <Tabs.Navigator
      initialRouteName={ownTab && routeNameOf(ownTab)}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: [TYPE.caption, TYPEFACE],
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(tab => (
        <Tabs.Screen
          key={tab.title}
          name={routeNameOf(tab)}
          options={optionsOf(tab)}
        >
          {() => <ScreenStack screens={SITE_SCREENS} first={tab.first} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function SiteTabs(): ReactNode {
  // These tabs belong to one site for life: another site gets new ones.
  const [{ siteId, openingScreen = 'Dashboard' }] = useState(
    useSession.getState,
  );
  const site = useRemote(siteStore, siteId === null ? null : { siteId });
  // Saved ahead: support's numbers are needed most when the network is down.
  useRemote(supportContactsStore, {});
  const { bottom } = useSafeAreaInsets();

  if (!site.data) {
    return (
      <Column grow style={{ paddingBottom: bottom + SPACE.md }}>
        <Loaded remote={site} />
        <Button variant="plain" label="All sites" onPress={closeSite} />
      </Column>
    );
  }
  return (
    <SiteContext value={site.data}>
      <TabNavigator openingScreen={openingScreen} />
    </SiteContext>
  );
}
