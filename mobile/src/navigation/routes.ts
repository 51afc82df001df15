import type { MatchResult } from '@duru/core/api/matching';
import type { BrowseItem } from '@duru/core/api/browse';
import type { PackKind } from '@duru/core/api/packs';
import type { BookingType } from '@duru/core/trip/booking';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export const TRIP_PANEL_NAMES = ['route', 'estimate', 'bookings', 'days'] as const;
export type TripPanelName = (typeof TRIP_PANEL_NAMES)[number];

export type TabParams = {
  Home: undefined;
  Studio: undefined;
  Browse: undefined;
  Today: undefined;
  Me: undefined;
};

export type RootParams = {
  Start: undefined;
  RecoverTrips: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Trip: { tripId: string; panel?: TripPanelName; day?: number; month?: number };

  Assistant: { tripId: string; text?: string };
  Budget: { tripId: string };
  Checklist: { tripId: string };
  Expenses: { tripId: string };
  Exports: { tripId: string };
  Guidebook: { tripId: string };
  Passes: { tripId: string };
  Share: { tripId: string };
  TripCheck: { tripId: string };

  About: undefined;
  DeletedTrips: undefined;
  /** `email` is the address that already protects the account. */
  ProtectTrips: { email?: string | null };

  BrowseDetail: { item: BrowseItem };
  CityGuide: { cityId: string; tripId?: string; day?: number; placeId?: string };
  DayPreview: { tripId: string; day: number };
  /** Without `bookingId` it adds a booking, and the other fields are the form's initial values. */
  EditBooking: {
    tripId: string;
    bookingId?: string;
    type?: BookingType;
    title?: string;
    startDate?: string;
    endDate?: string;
  };
  /** Without `itemId` it adds the user's own place to `day`, or else to Unscheduled. */
  EditItem: { tripId: string; itemId?: string; day?: number };
  /** Without `expenseId` it adds an expense. */
  EditExpense: { tripId: string; expenseId?: string };
  EditRoute: { tripId: string };
  RouteResults: { text: string; reopenedMatch?: MatchResult };
  EditTripDetails: { tripId: string };
  Join: { token?: string };
  Packs: { requiredKind?: PackKind } | undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParams>>();
}
