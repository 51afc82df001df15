// The product's terms, shared by the app, share pages, exports, assistant and guidebook.

const TRAVEL_MODES = {
  en: { flight: 'Flight', train: 'Train', bus: 'Bus', ferry: 'Ferry' },
  ko: { flight: '항공', train: '기차', bus: '버스', ferry: '페리' },
};

const en = {
  travelMode: { ...TRAVEL_MODES.en, night_train: 'Night train' },
  transitMode: {
    metro: 'Metro',
    tram: 'Tram',
    rail: 'Train',
    funicular: 'Funicular',
    ferry: 'Boat',
    bus: 'Bus',
  },
  bookingType: { ...TRAVEL_MODES.en, lodging: 'Lodging', tour: 'Tour', ticket: 'Ticket' },
  bookingStatus: { planned: 'Planned', booked: 'Booked', cancelled: 'Cancelled' },
  bookingEdge: {
    transport: { start: 'Departure', end: 'Arrival' },
    lodging: { start: 'Check-in', end: 'Check-out' },
    activity: { start: 'Start', end: 'End' },
  },
  lodgingKind: { hostel: 'Hostel', hotel: 'Hotel', apartment: 'Apartment' },
  placeCategory: { see: 'See', eat: 'Eat', shop: 'Shop' },
  bookAhead: { recommended: 'Book ahead', required: 'Booking required' },
  expenseCategory: {
    food: 'Food',
    transport: 'Transport',
    lodging: 'Lodging',
    activity: 'Sights',
    shopping: 'Shopping',
    other: 'Other',
    repayment: 'Repayment',
  },
  passFamily: {
    eurail: 'Eurail Global Pass',
    swiss: 'Swiss Travel Pass',
    half_fare: 'Swiss Half Fare Card',
  },
  packName: { self: 'Self Pack', ai: 'AI Self Pack' },
};

const ko: typeof en = {
  travelMode: { ...TRAVEL_MODES.ko, night_train: '야간열차' },
  transitMode: {
    metro: '지하철',
    tram: '트램',
    rail: '기차',
    funicular: '푸니쿨라',
    ferry: '배',
    bus: '버스',
  },
  bookingType: { ...TRAVEL_MODES.ko, lodging: '숙소', tour: '투어', ticket: '입장권' },
  bookingStatus: { planned: '예약 전', booked: '예약 완료', cancelled: '취소됨' },
  bookingEdge: {
    transport: { start: '출발', end: '도착' },
    lodging: { start: '체크인', end: '체크아웃' },
    activity: { start: '시작', end: '종료' },
  },
  lodgingKind: { hostel: '호스텔', hotel: '호텔', apartment: '아파트' },
  placeCategory: { see: '볼거리', eat: '먹거리', shop: '쇼핑' },
  bookAhead: { recommended: '예약 추천', required: '예약 필수' },
  expenseCategory: {
    food: '식비',
    transport: '교통',
    lodging: '숙소',
    activity: '관광',
    shopping: '쇼핑',
    other: '기타',
    repayment: '정산 송금',
  },
  passFamily: {
    eurail: '유레일 글로벌 패스',
    swiss: '스위스 트래블 패스',
    half_fare: '스위스 반액 카드',
  },
  packName: { self: '셀프 팩', ai: 'AI 셀프 팩' },
};

export const LABELS = { en, ko };
