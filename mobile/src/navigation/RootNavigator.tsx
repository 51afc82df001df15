import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../lib/services';
import LoadErrorScreen from '../screens/start/LoadErrorScreen';
import StartScreen from '../screens/start/StartScreen';
import { useStatusBarStyle } from '../store/status-bar-store';
import { colors } from '../theme/tokens';
import { createLazyScreen, usePreloadedScreens } from './lazy-screen';
import type { RootParams } from './routes';
import { renderScreenLayout } from './ScreenErrorBoundary';
import TabNavigator from './TabNavigator';

// Screens are preloaded in this order.
const TripScreen = createLazyScreen(() => import('../screens/trip/TripScreen'));
const CityGuideScreen = createLazyScreen(() => import('../screens/guide/CityGuideScreen'));
const RouteResultsScreen = createLazyScreen(() => import('../screens/results/RouteResultsScreen'));
const AboutScreen = createLazyScreen(() => import('../screens/me/AboutScreen'));
const AssistantScreen = createLazyScreen(() => import('../screens/assistant/AssistantScreen'));
const BrowseDetailScreen = createLazyScreen(() => import('../screens/browse/BrowseDetailScreen'));
const BudgetScreen = createLazyScreen(() => import('../screens/budget/BudgetScreen'));
const ChecklistScreen = createLazyScreen(() => import('../screens/checklist/ChecklistScreen'));
const DayPreviewScreen = createLazyScreen(() => import('../screens/preview/DayPreviewScreen'));
const DeletedTripsScreen = createLazyScreen(() => import('../screens/me/DeletedTripsScreen'));
const EditBookingScreen = createLazyScreen(() => import('../screens/bookings/EditBookingScreen'));
const EditExpenseScreen = createLazyScreen(() => import('../screens/expenses/EditExpenseScreen'));
const EditItemScreen = createLazyScreen(() => import('../screens/days/EditItemScreen'));
const EditRouteScreen = createLazyScreen(() => import('../screens/studio/EditRouteScreen'));
const EditTripDetailsScreen = createLazyScreen(
  () => import('../screens/route/EditTripDetailsScreen'),
);
const ExpensesScreen = createLazyScreen(() => import('../screens/expenses/ExpensesScreen'));
const ExportsScreen = createLazyScreen(() => import('../screens/exports/ExportsScreen'));
const GuidebookScreen = createLazyScreen(() => import('../screens/guidebook/GuidebookScreen'));
const JoinScreen = createLazyScreen(() => import('../screens/join/JoinScreen'));
const PacksScreen = createLazyScreen(() => import('../screens/packs/PacksScreen'));
const PassesScreen = createLazyScreen(() => import('../screens/passes/PassesScreen'));
const RecoveryScreen = createLazyScreen(() => import('../screens/me/RecoveryScreen'));
const ShareScreen = createLazyScreen(() => import('../screens/share/ShareScreen'));
const TripCheckScreen = createLazyScreen(() => import('../screens/check/TripCheckScreen'));

const Stack = createNativeStackNavigator<RootParams>();

export default function RootNavigator() {
  const { isLoaded, hasLoadError, credentials } = useStore(useServices().session.state);
  const statusBarStyle = useStatusBarStyle();
  usePreloadedScreens();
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
