/** Product limits, shared by forms, the reducer and the server. */
export const LIMITS = {
  stopsPerTrip: 20,
  nightsPerStop: 14,
  nightsPerTrip: 60,
  travellers: 9,
  scheduleItemsPerTrip: 1500,
  bookingsPerTrip: 300,
  expensesPerTrip: 1000,
  participantsPerTrip: 20,
  checklistItemsPerTrip: 300,
  tripsPerAccount: 200,
  editsPerBatch: 1000,
  titleLength: 200,
  noteLength: 2000,
  priceKrw: 1_000_000_000,
  requestBodyBytes: 1024 * 1024,
} as const;
