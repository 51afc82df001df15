const ENGLISH = {
  bookings: 'Bookings',
  unscheduled: 'Unscheduled',
  day: (day: number) => `Day ${day}`,
  confirmationCode: (code: string) => `Confirmation ${code}`,
  bookingType: {
    flight: 'Flight',
    train: 'Train',
    bus: 'Bus',
    ferry: 'Ferry',
    lodging: 'Lodging',
    tour: 'Tour',
    ticket: 'Ticket',
  },
  bookingStatus: { planned: 'Not booked yet', booked: 'Booked', cancelled: 'Cancelled' },
};

const KOREAN: typeof ENGLISH = {
  bookings: '예약',
  unscheduled: '날짜 미정',
  day: day => `${day}일차`,
  confirmationCode: code => `예약 번호 ${code}`,
  bookingType: {
    flight: '항공',
    train: '기차',
    bus: '버스',
    ferry: '페리',
    lodging: '숙소',
    tour: '투어',
    ticket: '입장권',
  },
  bookingStatus: { planned: '예약 전', booked: '예약 완료', cancelled: '취소됨' },
};

/** The words that the exports and the guidebook share. */
export const TRIP_LABELS = { en: ENGLISH, ko: KOREAN };
