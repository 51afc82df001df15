import { isTripUnderWay } from '@duru/core/trip/trip-clock';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useServices } from '../lib/services';
import { createTripClock } from '../lib/trip-clock';
import AdviceWatcher from '../screens/advice/AdviceWatcher';
import { useOpenPendingInvite } from '../screens/join/use-invite-links';
import TodayScreen from '../screens/today/TodayScreen';
import { createLazyComponent } from '../lib/lazy-component';
import type { TabParams } from './routes';
import { renderScreenLayout } from './ScreenErrorBoundary';
import TabPill from './TabPill';

const HomeScreen = createLazyComponent(() => import('../screens/home/HomeScreen'));
const StudioScreen = createLazyComponent(() => import('../screens/studio/StudioScreen'));
const BrowseScreen = createLazyComponent(() => import('../screens/browse/BrowseScreen'));
const MeScreen = createLazyComponent(() => import('../screens/me/MeScreen'));

const Tab = createBottomTabNavigator<TabParams>();

export default function TabNavigator() {
  useOpenPendingInvite();
  const isTravelling = useServices()
    .tripStore.listEntries()
    .some(
      ({ stored, trip }) => stored.status === 'active' && isTripUnderWay(trip, createTripClock()),
    );
  return (
    <>
      <AdviceWatcher />
      <Tab.Navigator
        initialRouteName={isTravelling ? 'Today' : 'Home'}
        tabBar={props => <TabPill {...props} />}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Studio" component={StudioScreen} />
        <Tab.Screen name="Browse" component={BrowseScreen} />
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Me" component={MeScreen} />
      </Tab.Navigator>
    </>
  );
}
