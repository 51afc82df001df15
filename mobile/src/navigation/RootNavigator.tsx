import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../lib/services';
import AssistantScreen from '../screens/assistant/AssistantScreen';
import EditBookingScreen from '../screens/bookings/EditBookingScreen';
import BrowseDetailScreen from '../screens/browse/BrowseDetailScreen';
import BudgetScreen from '../screens/budget/BudgetScreen';
import TripCheckScreen from '../screens/check/TripCheckScreen';
import ChecklistScreen from '../screens/checklist/ChecklistScreen';
import ExpensesScreen from '../screens/expenses/ExpensesScreen';
import EditExpenseScreen from '../screens/expenses/EditExpenseScreen';
import EditItemScreen from '../screens/days/EditItemScreen';
import CityGuideScreen from '../screens/guide/CityGuideScreen';
import ExportsScreen from '../screens/exports/ExportsScreen';
import GuidebookScreen from '../screens/guidebook/GuidebookScreen';
import AboutScreen from '../screens/me/AboutScreen';
import DeletedTripsScreen from '../screens/me/DeletedTripsScreen';
import RecoveryScreen from '../screens/me/RecoveryScreen';
import PacksScreen from '../screens/packs/PacksScreen';
import JoinScreen from '../screens/join/JoinScreen';
import PassesScreen from '../screens/passes/PassesScreen';
import DayPreviewScreen from '../screens/preview/DayPreviewScreen';
import RouteResultsScreen from '../screens/results/RouteResultsScreen';
import EditTripDetailsScreen from '../screens/route/EditTripDetailsScreen';
import ShareScreen from '../screens/share/ShareScreen';
import LoadErrorScreen from '../screens/start/LoadErrorScreen';
import StartScreen from '../screens/start/StartScreen';
import EditRouteScreen from '../screens/studio/EditRouteScreen';
import TripScreen from '../screens/trip/TripScreen';
import { useStatusBarStyle } from '../store/status-bar-store';
import { colors } from '../theme/tokens';
import type { RootParams } from './routes';
import { renderScreenLayout } from './ScreenErrorBoundary';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

export default function RootNavigator() {
  const { isLoaded, hasLoadError, credentials } = useStore(useServices().session.state);
  const statusBarStyle = useStatusBarStyle();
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
