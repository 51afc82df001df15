import type { EditDraft } from '@duru/core/edits/edit';
import { createId } from '@duru/core/ids';
import type { Rates } from '@duru/core/money/money';
import { parseMoneyInput, type MoneyInput } from '@duru/core/money/money-input';

import { pickChangedFields } from '../../lib/changed-fields';
import { toPositionFields } from '../../lib/pin';
import { toPriceFields, type BookingFormValues } from './booking-form';
import { toTimingFields } from './booking-timing';
import type { TripRoute } from './zone-cities';

/** They describe the estimate option that a booking came from, which had the old type. */
const CLEARED_SOURCE_FIELDS = { url: null, operatorId: null, sourceKey: null };

function toUnpricedFields(
  trip: TripRoute,
  { timing, pin, price: _price, ...fields }: BookingFormValues,
) {
  return { ...fields, ...toTimingFields(trip, timing), ...toPositionFields(pin) };
}

export function isSamePrice(firstInput: MoneyInput, secondInput: MoneyInput): boolean {
  const first = parseMoneyInput(firstInput);
  const second = parseMoneyInput(secondInput);
  return first?.amount === second?.amount && first?.currency === second?.currency;
}

export function createAddBookingEdit(
  trip: TripRoute,
  values: BookingFormValues,
  rates: Rates | undefined,
): EditDraft {
  return {
    type: 'addBooking',
    booking: {
      id: createId(),
      ...toUnpricedFields(trip, values),
      ...toPriceFields(values.price, rates),
    },
  };
}

/** An unchanged price is not converted again, so its won amount does not drift with the rate. */
export function createUpdateBookingEdit(
  trip: TripRoute,
  bookingId: string,
  initialValues: BookingFormValues,
  values: BookingFormValues,
  rates: Rates | undefined,
): EditDraft {
  const changes = pickChangedFields(
    toUnpricedFields(trip, initialValues),
    toUnpricedFields(trip, values),
  );
  return {
    type: 'updateBooking',
    bookingId,
    changes: {
      ...changes,
      ...(changes.type && CLEARED_SOURCE_FIELDS),
      ...(!isSamePrice(initialValues.price, values.price) && toPriceFields(values.price, rates)),
    },
  };
}
