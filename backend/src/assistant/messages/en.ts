import type { Pass } from '@duru/core/api/passes';
import type { LIMITS } from '@duru/core/limits';
import { formatCount } from '@duru/core/text/format-count';
import { LABELS } from '@duru/core/text/labels';

const PASS_NAMES = LABELS.en.passFamily;
const nameList = new Intl.ListFormat('en-GB');
const formatSlot = (day: number, time: string | null) => `day ${day}${time ? ` at ${time}` : ''}`;

export const en = {
  days: (days: number[]) => `${days.length > 1 ? 'days' : 'day'} ${days.join(', ')}`,
  wholeTrip: 'the whole trip',
  warning: (text: string) => `Careful: ${text}`,

  // The parser must be able to read each choice.
  dayChoice: (day: number) => `Day ${day}`,
  wholeTripChoice: 'Whole trip',
  planChoice: (scope: string) => `Plan ${scope}`,
  addChoice: (name: string) => `Add ${name}`,
  addNightChoice: (city: string) => `Add 1 night in ${city}`,
  removeChoice: (name: string) => `Remove ${name}`,
  placeChoices: ['When is it open?', 'How do I get there?', 'Food nearby'],
  styleChoices: {
    lighter: 'Make it lighter',
    fuller: 'Make it fuller',
    lessWalking: 'Less walking',
    indoors: 'Stay indoors',
    later: 'Start later',
    children: 'Good for children',
  },
  showChoice: "What's planned?",
  questionChoices: ['How much will the trip cost?', 'When should I book the trip?'],

  whichDay: 'Sure. Which day?',
  whichDayToReplace: (town: string) =>
    `${town} takes a whole day. Which day's plan shall it replace?`,
  whichWeek: 'That falls on more than one day of your trip. Which one?',
  whichCity: 'Sure. In which city?',
  whichOne: 'More than one place fits. Which do you mean?',
  whichPlace: "Which place? I couldn't find one in that message. Tap one or type its name.",
  whatAbout: (scope: string) => `I'm not sure what you'd like for ${scope}. Is it one of these?`,
  otherDay: 'Shall we try another day?',
  otherTime: 'Tell me another time or day.',
  moveWhere: 'To move it, tell me a day or a time.',
  unknownDay: (dayCount: number, hasDates: boolean) =>
    hasDates
      ? `That isn't one of your trip's ${dayCount} days. Which day do you mean?`
      : `Your trip has ${dayCount} days and no dates yet. Which day do you mean?`,
  placeNotFound:
    "I couldn't find that place in the guides for your cities. You can add your own in Days, or pick one of these.",
  notOnRoute: (city: string) => `${city} isn't on your route.`,
  notScheduled: (name: string) => `${name} isn't in your schedule.`,
  inOtherCity: (name: string, city: string) =>
    `${name} is in ${city}, and you're elsewhere that day.`,

  planned: (scope: string) => `Here's a plan for ${scope}.`,
  styles: {
    lighter: 'You get more room to breathe.',
    fuller: "I've fitted in as much as the hours allow.",
    indoors: "The places I've picked are all indoors.",
    children: "I've favoured places that children enjoy, at an easy pace.",
    lessWalking: "I've kept the places close together.",
    later: 'No rush in the morning.',
    earlier: 'You get an early start.',
  },
  startsAt: (time: string) =>
    `You set out at ${time} or later, apart from times that you fixed yourself.`,
  highlights: (count: number, names: string[]) =>
    `It has ${formatCount(count, 'place')}${count > names.length ? ', including' : ':'} ${nameList.format(names)}.`,
  adjusted: (scope: string) => `Here's how I'd change ${scope}.`,
  planUnchanged: (scope: string) =>
    `I found nothing to change for ${scope}. I work within opening hours and travel times, and never move bookings or times that you set.`,
  undatedPlan: "Set a start date and I'll check closing days too.",
  unplaced: (names: string) => `I found no time for ${names}: closed then, or the day is full.`,
  noRoom: (name: string, day: number) => `There's no room for ${name} on day ${day}.`,
  leftOut: (names: string) => `That leaves out ${names}.`,
  unscheduled: (count: number) =>
    `Nothing of yours is lost: ${formatCount(count, 'item')} will move to Unscheduled.`,
  cleared: (scope: string) => `This clears ${scope}.`,
  nothingPlanned: (scope: string) => `Nothing is planned for ${scope} yet.`,
  currentPlan: (scope: string) => `Here's what you have for ${scope}:`,

  added: (name: string, day: number, time: string | null) =>
    `Let's add ${name} to ${formatSlot(day, time)}.`,
  moved: (name: string, day: number, time: string | null) =>
    `Let's move ${name} to ${formatSlot(day, time)}.`,
  scheduledOn: (name: string, day: number, time: string | null) =>
    `${name} is on ${formatSlot(day, time)}.`,
  removed: (name: string) => `Sure, this takes out ${name}.`,
  replaced: (name: string, newName: string) => `Let's do ${newName} instead of ${name}.`,
  swapped: (first: string, second: string) => `Let's swap ${first} and ${second}.`,
  daysSwapped: (first: number, second: number) =>
    `Let's swap the plans of days ${first} and ${second}.`,
  notSwapped: "So I'd leave things as they are.",
  daysInOtherCities:
    'Those days are in different cities, so their plans cannot be swapped. Another day, perhaps?',
  placesInOtherCities:
    'Those places are in different cities, so one cannot take the day of the other.',
  overlaps: (names: string) => `That overlaps with ${names}.`,
  bookingUnchanged: (name: string) =>
    `Your booking for ${name} stays as it is, so check it in Bookings.`,

  dayTrips: (city: string) => `These make good day trips from ${city}. Times are one way.`,
  dayTripPlanned: (day: number, town: string, sight: string) =>
    `Let's make day ${day} a day trip to ${town}, with ${sight}.`,
  noDayTrip: (town: string) =>
    `I can't fit ${town} in as a day trip: it's too far, or there is no free whole day.`,
  nightsChanged: (city: string, before: number, after: number) =>
    `Let's make it ${formatCount(after, 'night')} in ${city} instead of ${before}.`,
  nightsUnchanged: (city: string, nights: number) =>
    `You already have ${formatCount(nights, 'night')} in ${city}.`,
  noNightsLeft: (city: string) =>
    `That would leave no night in ${city}. Shall I take it off the route?`,
  cityAdded: (city: string, nights: number, previousCity: string | null) =>
    `Let's add ${formatCount(nights, 'night')} in ${city}, ${previousCity ? `after ${previousCity}` : 'at the start'}.`,
  tripLength: (nights: number, endDate: string | null) =>
    `The trip becomes ${formatCount(nights, 'night')}${endDate ? ` and ends on ${endDate}` : ''}.`,
  checkBookings: "What you've already booked keeps its dates, so check it afterwards.",
  overLimit: (limits: typeof LIMITS) =>
    `I can't do that. A trip has 1 to ${limits.stopsPerTrip} stops of 1 to ${limits.nightsPerStop} nights, with at most ${limits.nightsPerTrip} nights and ${limits.scheduleItemsPerTrip} items in all.`,

  categories: { eat: 'places to eat', shop: 'shops', see: 'sights' },
  nearest: (category: string, name: string) => `The guide's ${category} closest to ${name}:`,
  bestInCity: (category: string, city: string) => `The guide's top ${category} in ${city}:`,
  noExactMatch: 'Our guide has no exact match, but these may suit.',
  nothingNearby: (name: string) => `Our guide has nothing like that around ${name}.`,

  openOn: (name: string, date: string, hours: string) => `${name} is open ${hours} on ${date}.`,
  closedOn: (name: string, date: string) => `${name} is closed on ${date}.`,
  usualHours: (name: string) => `${name} is usually open:`,
  everyDay: 'Every day',
  closed: 'closed',
  holidayHours: 'Hours can differ by season and on holidays.',
  hoursUnknown: (name: string) => `I don't have opening hours for ${name}, so check before you go.`,
  visitLength: (duration: string) => `Allow about ${duration}.`,
  admission: (name: string, price: string, year: number | null) =>
    `${name} costs about ${price} for an adult${year ? ` (${year} price)` : ''}.`,
  admissionFree: (name: string) => `${name} is free to enter.`,
  admissionUnknown: (name: string) => `I don't have a price for ${name}.`,
  bookAhead: {
    required: (name: string) => `${name} must be booked ahead.`,
    recommended: (name: string) => `${name} is best booked ahead.`,
    optional: (name: string) => `Our guide lists no need to book ${name} ahead.`,
  },

  modes: {
    walk: 'Walk',
    ...LABELS.en.transitMode,
    ...LABELS.en.travelMode,
  },
  lodging: 'your lodging',
  cityCentre: 'the city centre',
  travelTime: (from: string, to: string, duration: string) =>
    `From ${from} to ${to} takes about ${duration}.`,
  fare: (amount: string) => `Booked ahead, it's about ${amount} a person.`,
  includesAirport: 'The total includes getting to and from the airports.',
  straightLine: (distance: string) =>
    `That's an estimate for ${distance} in a straight line, as I have no transit route for it.`,
  noJourney: (from: string, to: string) =>
    `I don't know a way from ${from} to ${to} at that time of year.`,
  firstStop: (city: string) =>
    `${city} is your first stop. Estimate shows the flights from Incheon.`,

  total: (amount: string, travellers: number) =>
    `The trip comes to about ${amount} for ${formatCount(travellers, 'traveller')}.`,
  costParts: { flights: 'Flights', lodging: 'Lodging', legs: 'Between cities' },
  budget: (amount: string, isOver: boolean) =>
    `That's ${amount} ${isOver ? 'over' : 'under'} your budget.`,
  fromEstimate: 'This is from your latest estimate. Meals and admissions are extra.',
  fromTypicalPrices:
    'These are typical prices, without meals and admissions. Estimate has the details.',
  savingTips:
    'To spend less, try other dates, flights and lodgings in Estimate, or ask me to cut a night.',
  transitFree: 'local transport is free, or free with a guest card.',
  transitSingles: (cost: string, rideCount: number) =>
    `no pass needed. Single tickets cost about ${cost} a person for ${formatCount(rideCount, 'ride')}.`,
  transitPass: (tickets: string, saving: string) =>
    `buy ${tickets} each. That saves ${saving} on single tickets.`,
  transitUnknown: "I don't have local fares for that part of your route.",

  passName: ({ family, travelDays, validity }: Pass) =>
    `${PASS_NAMES[family]} (${travelDays ? formatCount(travelDays, 'travel day') : formatCount(validity.count, validity.unit)})`,
  passSaves: (passes: string, saving: string) =>
    `The ${passes} saves your party ${saving}, after seat reservations.`,
  noPassPays: 'No rail pass pays off on this route, so buy tickets.',
  ticketsTotal: (amount: string) => `Tickets alone come to about ${amount}.`,
  eurailLoses: (amount: string) => `Eurail would cost ${amount} more, with seat reservations.`,
  seePasses: 'Passes, in the trip tools, has the full comparison.',
  bookFor: (date: string, time: string | null) =>
    `Your visit is on ${date}${time ? ` at ${time}` : ''}. Book as soon as that date goes on sale.`,
  whenToBook: "Here's when to book:",
  bookNow: 'now',
  daysAhead: (count: number) => `${count} days ahead`,
  bookingEdges: { from: (date: string) => `from ${date}`, by: (date: string) => `by ${date}` },

  greeting: 'Hello! What shall we do with your trip?',
  abilities:
    'I can plan and change your days, add nights or cities, find food or shops, and answer questions on cost, passes, when to book, opening hours and directions.',
  unsupported:
    "Sorry, I can't help with that. I don't book or pay, and I know only Duru's guides and prices, with nothing live such as the weather.",
  notUnderstood: "Sorry, I didn't understand that. Could you put it another way?",
  useButtons: 'I never change the trip myself. Use Accept, Reject or Undo on the proposal.',
  welcome: "You're welcome. Ask me any time.",
  tooManyRequests: (count: number) =>
    `I stopped after ${count} requests. Please send the rest separately.`,
  tooManyEdits: "That's too much to change at once. Let's go one city at a time.",
};

export type Messages = typeof en;
