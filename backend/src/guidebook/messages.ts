import { formatCount } from '@duru/core/text/format-count';

import { TRIP_LABELS } from '../trip-labels';

/** The 24-hour call centre of Korea's Ministry of Foreign Affairs. */
const CONSULAR_PHONE_NUMBER = '+82-2-3210-0404';

interface HopFigures {
  duration: string;
  distance: string;
}

const ENGLISH = {
  ...TRIP_LABELS.en,
  series: 'DURU GUIDEBOOK',
  untitledTrip: 'My trip',
  contents: 'Contents',
  overview: 'Trip overview',
  practicalFacts: 'Practical facts',
  gettingAround: 'Getting around',
  tripLength: (nights: number) =>
    `${formatCount(nights + 1, 'day')}, ${formatCount(nights, 'night')}`,
  stopNumber: (number: number) => `Stop ${number}`,
  usualJourney: (mode: string, duration: string) =>
    `Usual way here: ${mode.toLowerCase()}, about ${duration}`,
  changes: (count: number) => formatCount(count, 'change'),
  noStops: 'This trip has no stops yet.',
  noBookings: 'No bookings yet. Add them in Duru, then make the guidebook again.',
  localTimes: 'All times are local.',
  arrives: 'Arrives',
  ends: 'Ends',
  lodgingEdge: {
    ...TRIP_LABELS.en.bookingEdge.lodging,
    morning: 'Start from here',
    night: 'Tonight',
  },
  freeDay: 'No places planned. Room for your notes:',
  free: 'Free',
  openHours: (hours: string) => `Open ${hours}`,
  closedOn: (weekdays: string) => `Closed ${weekdays}`,
  closedThatDay: 'Usually closed on this day',
  fromCentre: (distance: string) => `${distance} from the centre`,
  validity: {
    min: (count: number) => `Valid ${count} min`,
    h: (count: number) => `${formatCount(count, 'hour')} from first use`,
    d: (count: number) => formatCount(count, 'calendar day'),
    week: (): string => 'Monday to Sunday',
  },
  validation: { stamp: 'Stamp before riding', tap: 'Tap when boarding', none: '' },
  fareYear: (year: number, isChecked: boolean) =>
    isChecked ? `${year} fare` : `${year}, unchecked`,
  hop: {
    walk: ({ duration, distance }: HopFigures) => `Walk ${duration} · ${distance}`,
    transit: ({ duration }: HopFigures) => `${duration} by public transport, with walks and waits`,
    straight: ({ distance }: HopFigures) => `${distance} in a straight line`,
  },
  towards: (station: string) => `Towards ${station}`,
  nextStop: (station: string) => `Next stop ${station}`,
  stopCount: (count: number) => formatCount(count, 'stop'),
  specialFare: 'Separate ticket',
  consularHelp: `Korean consular call centre, 24 hours: ${CONSULAR_PHONE_NUMBER}`,
  facts: {
    emergency: 'Emergency',
    currency: 'Currency',
    plugs: 'Plug types',
    tapWater: 'Tap water',
    drinkable: 'Safe to drink',
    notDrinkable: 'Buy bottled water',
    tipping: 'Tipping',
    hello: 'Hello',
    thanks: 'Thank you',
    schengen: 'Schengen',
    notSchengen: 'Outside Schengen',
  },
  colophon: (date: string) =>
    `Made with Duru on ${date}. Prices, hours and travel times are typical, not live: check before you go. Coasts and borders: Natural Earth.`,
};

const KOREAN: typeof ENGLISH = {
  ...TRIP_LABELS.ko,
  series: '두루 가이드북',
  untitledTrip: '나의 여행',
  contents: '차례',
  overview: '여행 한눈에 보기',
  practicalFacts: '나라별 여행 정보',
  gettingAround: '시내 교통',
  tripLength: nights => `${nights}박 ${nights + 1}일`,
  stopNumber: number => `여행지 ${number}`,
  usualJourney: (mode, duration) => `추천 이동편: ${mode} 약 ${duration}`,
  changes: count => `환승 ${count}회`,
  noStops: '아직 정한 도시가 없어요.',
  noBookings: '아직 예약이 없어요. 두루에서 예약을 추가한 뒤 가이드북을 다시 만들어 보세요.',
  localTimes: '모든 시각은 현지 기준이에요.',
  arrives: '도착',
  ends: '종료',
  lodgingEdge: {
    ...TRIP_LABELS.ko.bookingEdge.lodging,
    morning: '숙소에서 출발',
    night: '오늘 밤 숙소',
  },
  freeDay: '정해 둔 장소가 없는 날이에요. 자유롭게 적어 보세요.',
  free: '무료',
  openHours: hours => `운영 ${hours}`,
  closedOn: weekdays => `${weekdays} 휴무`,
  closedThatDay: '이날은 보통 문을 닫아요',
  fromCentre: distance => `시내에서 ${distance}`,
  validity: {
    min: count => `${count}분 유효`,
    h: count => `첫 사용부터 ${count}시간`,
    d: count => `날짜 기준 ${count}일`,
    week: () => '월요일~일요일',
  },
  validation: { stamp: '타기 전에 펀칭', tap: '탈 때마다 태그', none: '' },
  fareYear: (year, isChecked) => (isChecked ? `${year}년 요금` : `${year}년, 미확인`),
  hop: {
    walk: ({ duration, distance }) => `도보 ${duration} · ${distance}`,
    transit: ({ duration }) => `대중교통 ${duration} (도보, 대기 포함)`,
    straight: ({ distance }) => `직선거리 ${distance}`,
  },
  towards: station => `${station} 방면`,
  nextStop: station => `다음 역 ${station}`,
  stopCount: count => `${count}정거장`,
  specialFare: '별도 요금',
  consularHelp: `외교부 영사콜센터(24시간): ${CONSULAR_PHONE_NUMBER}`,
  facts: {
    emergency: '긴급 전화',
    currency: '통화',
    plugs: '플러그 타입',
    tapWater: '수돗물',
    drinkable: '마셔도 돼요',
    notDrinkable: '생수를 사 드세요',
    tipping: '팁',
    hello: '안녕하세요',
    thanks: '감사합니다',
    schengen: '솅겐 지역',
    notSchengen: '비솅겐 지역',
  },
  colophon: date =>
    `${date}에 두루에서 만들었어요. 요금, 운영 시간, 소요 시간은 실시간 정보가 아니니 가기 전에 확인해 주세요. 해안선과 국경: Natural Earth.`,
};

export const MESSAGES = { en: ENGLISH, ko: KOREAN };
