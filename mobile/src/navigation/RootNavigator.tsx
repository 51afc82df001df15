import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../lib/services';
import LoadErrorScreen from '../screens/start/LoadErrorScreen';
import { useStatusBarStyle } from '../store/status-bar-store';
import { colors } from '../theme/tokens';
import { createLazyComponent, usePreloadedModules } from '../lib/lazy-component';
import type { RootParams } from './routes';
import { renderScreenLayout } from './ScreenErrorBoundary';
import TabNavigator from './TabNavigator';

// Screens are preloaded in this order.
const TripScreen = createLazyComponent(() => import('../screens/trip/TripScreen'));
const CityGuideScreen = createLazyComponent(() => import('../screens/guide/CityGuideScreen'));
const RouteResultsScreen = createLazyComponent(
  () => import('../screens/results/RouteResultsScreen'),
);
const AboutScreen = createLazyComponent(() => import('../screens/me/AboutScreen'));
const AssistantScreen = createLazyComponent(() => import('../screens/assistant/AssistantScreen'));
const BrowseDetailScreen = createLazyComponent(
  () => import('../screens/browse/BrowseDetailScreen'),
);
const BudgetScreen = createLazyComponent(() => import('../screens/budget/BudgetScreen'));
const ChecklistScreen = createLazyComponent(() => import('../screens/checklist/ChecklistScreen'));
const DayPreviewScreen = createLazyComponent(() => import('../screens/preview/DayPreviewScreen'));
const DeletedTripsScreen = createLazyComponent(() => import('../screens/me/DeletedTripsScreen'));
const EditBookingScreen = createLazyComponent(
  () => import('../screens/bookings/EditBookingScreen'),
);
const EditExpenseScreen = createLazyComponent(
  () => import('../screens/expenses/EditExpenseScreen'),
);
const EditItemScreen = createLazyComponent(() => import('../screens/days/EditItemScreen'));
const EditRouteScreen = createLazyComponent(() => import('../screens/studio/EditRouteScreen'));
const EditTripDetailsScreen = createLazyComponent(
  () => import('../screens/route/EditTripDetailsScreen'),
);
const ExpensesScreen = createLazyComponent(() => import('../screens/expenses/ExpensesScreen'));
const ExportsScreen = createLazyComponent(() => import('../screens/exports/ExportsScreen'));
const GuidebookScreen = createLazyComponent(() => import('../screens/guidebook/GuidebookScreen'));
const JoinScreen = createLazyComponent(() => import('../screens/join/JoinScreen'));
const PacksScreen = createLazyComponent(() => import('../screens/packs/PacksScreen'));
const PassesScreen = createLazyComponent(() => import('../screens/passes/PassesScreen'));
const RecoveryScreen = createLazyComponent(() => import('../screens/me/RecoveryScreen'));
const ShareScreen = createLazyComponent(() => import('../screens/share/ShareScreen'));
const StartScreen = createLazyComponent(() => import('../screens/start/StartScreen'));
const TripCheckScreen = createLazyComponent(() => import('../screens/check/TripCheckScreen'));

const Stack = createNativeStackNavigator<RootParams>();

export default function RootNavigator() {
  const { isLoaded, hasLoadError, credentials } = useStore(useServices().session.state);
  const statusBarStyle = useStatusBarStyle();
  usePreloadedModules();
  if (!isLoaded) {
    return <View style={styles.launch} />;
  }
  return (
    <NavigationContainer theme={DarkTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back by default, which takes pans from the maps.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, statusBarStyle }}
        screenLayout={renderScreenLayout}>
        {credentials ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="RouteResults" component={RouteResultsScreen} />
            <Stack.Screen name="Trip" component={TripScreen} />
            <Stack.Screen name="Exports" component={ExportsScreen} />
            <Stack.Screen name="Guidebook" component={GuidebookScreen} />
            <Stack.Screen name="Packs" component={PacksScreen} />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="Join" component={JoinScreen} />
            <Stack.Screen name="Assistant" component={AssistantScreen} />
            <Stack.Screen name="Passes" component={PassesScreen} />
            <Stack.Screen name="CityGuide" component={CityGuideScreen} />
            <Stack.Screen name="EditBooking" component={EditBookingScreen} />
            <Stack.Screen name="Budget" component={BudgetScreen} />
            <Stack.Screen name="TripCheck" component={TripCheckScreen} />
            <Stack.Screen name="Checklist" component={ChecklistScreen} />
            <Stack.Screen name="Expenses" component={ExpensesScreen} />
            <Stack.Screen name="EditExpense" component={EditExpenseScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="DeletedTrips" component={DeletedTripsScreen} />
            <Stack.Screen name="ProtectTrips" component={RecoveryScreen} />
            <Stack.Screen name="EditItem" component={EditItemScreen} />
            <Stack.Screen name="EditRoute" component={EditRouteScreen} />
            <Stack.Screen name="EditTripDetails" component={EditTripDetailsScreen} />
            <Stack.Screen name="BrowseDetail" component={BrowseDetailScreen} />
            <Stack.Screen name="DayPreview" component={DayPreviewScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Start" component={hasLoadError ? LoadErrorScreen : StartScreen} />
            <Stack.Screen name="RecoverTrips" component={RecoveryScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, backgroundColor: colors.shell },
});
