import type { Geography } from '../catalogue/geography';
import type { Place } from '../catalogue/place';
import type { EditDraft } from '../edits/edit';
import type { Booking } from '../trip/booking';
import type { ScheduleItem } from '../trip/schedule-item';
import type { TripContent } from '../trip/trip';

export interface Holiday {
  name: string;
  nameKo: string;
  dates: string[];
}

export interface CheckContext extends Geography {
  today: string;
  /** Undefined for a place whose guide is not on the phone. */
  findPlace: (placeId: string) => Place | undefined;
  /** National public holidays, by country code. */
  holidays: Record<string, Holiday[]>;
  /** The user's other trips, which count towards the Schengen limit. */
  otherTrips: readonly TripContent[];
}

export type DatedTrip = TripContent & { startDate: string };

export type Plan = { kind: 'item'; item: ScheduleItem } | { kind: 'booking'; booking: Booking };

type FindingDetails =
  | { kind: 'noDates' }
  | { kind: 'missingBed'; cityId: string; checkOutDate: string }
  /** A null city is Korea. */
  | { kind: 'missingTicket'; fromCityId: string | null; toCityId: string | null }
  | { kind: 'overlap'; first: Plan; second: Plan }
  | {
      kind: 'tightConnection';
      previous: Plan;
      booking: Booking;
      availableMin: number;
      requiredMin: number;
    }
  /** `drafts` move the item to `openDate`, or unschedule it when that is null. */
  | { kind: 'closedPlace'; item: ScheduleItem; openDate: string | null; drafts: EditDraft[] }
  /** `drafts` acknowledge the holiday. */
  | { kind: 'holiday'; country: string; holiday: Holiday; drafts: EditDraft[] }
  | { kind: 'outsideTrip' | 'needsReview' | 'cancellationDeadline'; booking: Booking }
  | { kind: 'schengenLimit'; dayCount: number }
  | { kind: 'ukEta' };

export type Finding = FindingDetails & { date: string };
