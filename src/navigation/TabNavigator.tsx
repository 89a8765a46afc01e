import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/primitives/Icon';
import {DiscoverScreen} from '../features/discover/DiscoverScreen';
import {HomeScreen} from '../features/home/HomeScreen';
import {MapScreen} from '../features/map/MapScreen';
import {MiniPlayer} from '../features/music/MiniPlayer';
import {SettingsScreen} from '../features/settings/SettingsScreen';
import {StatsScreen} from '../features/stats/StatsScreen';
import type {TabParamList} from '../routes';
import {useTheme} from '../theme/ThemeContext';
import {FONTS} from '../theme/typography';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<
  keyof TabParamList,
  {active: IconName; inactive: IconName}
> = {
  Home: {
    active: 'ticket-confirmation',
    inactive: 'ticket-confirmation-outline',
  },
  Stats: {active: 'chart-box', inactive: 'chart-box-outline'},
  Map: {active: 'map', inactive: 'map-outline'},
  Discover: {active: 'compass', inactive: 'compass-outline'},
  Settings: {active: 'cog', inactive: 'cog-outline'},
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <MiniPlayer />
      <BottomTabBar {...props} />
    </>
  );
}

function renderTabIcon(
  tab: keyof TabParamList,
  isActive: boolean,
): ReactElement {
  const {active, inactive} = TAB_ICONS[tab];
  return (
    <Icon
      name={isActive ? active : inactive}
      size={25}
      color={isActive ? 'emphasis' : 'textSubtle'}
    />
  );
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={({route}) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: ({focused}) => renderTabIcon(route.name, focused),
        tabBarActiveTintColor: colors.emphasis,
        tabBarInactiveTintColor: colors.textSubtle,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      })}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tabs.Screen name="Map" getComponent={() => MapScreen} />
      <Tabs.Screen name="Discover" getComponent={() => DiscoverScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: FONTS.semiBold,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 14,
  },
});
