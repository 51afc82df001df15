import { LABELS } from '@duru/core/text/labels';
import { josa } from 'es-hangul';

import type { Messages } from './en';

const PASS_NAMES = LABELS.ko.passFamily;
const formatSlot = (day: number, time: string | null) => `${day}일차${time ? ` ${time}` : ''}`;
const markTopic = (name: string) => josa(name, '은/는');
const markObject = (name: string) => josa(name, '을/를');

export const ko: Messages = {
  days: days => `${days.join(', ')}일차`,
  wholeTrip: '전체',
  warning: text => `주의: ${text}`,

  dayChoice: day => `${day}일차`,
  wholeTripChoice: '전체',
  planChoice: scope => `${scope} 일정 짜줘`,
  addChoice: name => `${name} 넣어줘`,
  addNightChoice: city => `${city} 1박 넣어줘`,
  removeChoice: name => `${name} 빼줘`,
  placeChoices: ['몇 시에 열어?', '어떻게 가?', '근처 맛집'],
  styleChoices: {
    lighter: '여유롭게 해줘',
    fuller: '더 알차게',
    lessWalking: '덜 걷게',
    indoors: '실내 위주로',
    later: '늦게 시작',
    children: '아이 위주로',
  },
  showChoice: '일정 보여줘',
  questionChoices: ['총 경비는 얼마야?', '여행 예약은 언제 해?'],

  whichDay: '좋아요. 어느 날로 할까요?',
  whichDayToReplace: town => `${markTopic(town)} 하루가 통째로 필요해요. 어느 날 일정과 바꿀까요?`,
  whichWeek: '여행 중에 그런 날이 여러 번 있어요. 어느 날인가요?',
  whichCity: '좋아요. 어느 도시로 할까요?',
  whichOne: '해당하는 곳이 여러 군데예요. 어디로 할까요?',
  whichPlace: '어느 장소인지 찾지 못했어요. 아래에서 고르거나 이름을 적어 주세요.',
  whatAbout: scope => `${scope} 일정을 어떻게 도와드릴까요?`,
  otherDay: '다른 날은 어떠세요?',
  otherTime: '다른 시간이나 날짜를 알려 주세요.',
  moveWhere: '옮기려면 날짜나 시간을 알려 주세요.',
  unknownDay: (dayCount, hasDates) =>
    hasDates
      ? `그날은 ${dayCount}일간의 여행에 들어 있지 않아요. 어느 날로 할까요?`
      : `${dayCount}일 여행이고 아직 출발일이 없어요. 몇 일차로 할까요?`,
  placeNotFound:
    '여행하는 도시의 가이드에서 그 장소를 찾지 못했어요. 일정 화면에서 직접 추가하거나 아래에서 골라 보세요.',
  notOnRoute: city => `${markTopic(city)} 지금 루트에 없어요.`,
  notScheduled: name => `${markTopic(name)} 지금 일정에 없어요.`,
  inOtherCity: (name, city) => `${markTopic(name)} ${city}에 있는데 그날은 다른 도시에 머물러요.`,

  planned: scope => `${scope} 일정을 짜 봤어요.`,
  styles: {
    lighter: '여유롭게 다닐 수 있어요.',
    fuller: '시간이 되는 만큼 알차게 채웠어요.',
    indoors: '실내 장소로만 골랐어요.',
    children: '아이가 좋아할 곳 위주로 여유 있게 골랐어요.',
    lessWalking: '가까운 곳끼리 묶었어요.',
    later: '아침에 서두르지 않아도 돼요.',
    earlier: '아침 일찍 시작해요.',
  },
  startsAt: time => `직접 정한 시간을 빼면 ${time} 이후에 출발해요.`,
  highlights: (count, names) =>
    `${names.join(', ')}${count > names.length ? ` 등 ${count}곳` : ''}에 들러요.`,
  adjusted: scope => `${scope} 일정을 이렇게 바꿔 봤어요.`,
  planUnchanged: scope =>
    `${scope} 일정은 더 바꿀 부분을 찾지 못했어요. 운영 시간과 이동 시간에 맞추고, 예약과 직접 정한 시간은 옮기지 않거든요.`,
  undatedPlan: '출발일을 정하면 휴무일도 확인해 드릴게요.',
  unplaced: names => `${markTopic(names)} 문을 닫거나 하루가 꽉 차서 시간을 잡지 못했어요.`,
  noRoom: (name, day) => `${day}일차에는 ${markObject(name)} 넣을 시간이 없어요.`,
  leftOut: names => `${markTopic(names)} 빠져요.`,
  unscheduled: count => `빠지는 일정 ${count}개는 지우지 않고 '날짜 미정'에 남겨 둘게요.`,
  cleared: scope => `${scope} 일정을 이렇게 비울까요?`,
  nothingPlanned: scope => `${scope} 일정은 아직 비어 있어요.`,
  currentPlan: scope => `${scope} 일정이에요.`,

  added: (name, day, time) => `${markObject(name)} ${formatSlot(day, time)}에 넣어 봤어요.`,
  moved: (name, day, time) => `${markObject(name)} ${formatSlot(day, time)}에 가도록 옮겨 봤어요.`,
  scheduledOn: (name, day, time) => `${markTopic(name)} ${formatSlot(day, time)} 일정에 있어요.`,
  removed: name => `${markObject(name)} 빼면 이렇게 돼요.`,
  replaced: (name, newName) => `${name} 대신 ${markObject(newName)} 넣어 봤어요.`,
  swapped: (first, second) => `${josa(first, '와/과')} ${markObject(second)} 맞바꿔 봤어요.`,
  daysSwapped: (first, second) => `${first}일차와 ${second}일차 일정을 맞바꿔 봤어요.`,
  notSwapped: '그래서 지금 일정대로 두는 게 좋겠어요.',
  daysInOtherCities: '서로 다른 도시에 머무는 날이라 맞바꿀 수 없어요. 다른 날은 어떠세요?',
  placesInOtherCities: '서로 다른 도시에 있는 장소라 맞바꿀 수 없어요.',
  overlaps: names => `${josa(names, '와/과')} 시간이 겹쳐요.`,
  bookingUnchanged: name => `${name} 예약은 그대로이니 예약 목록에서 확인해 주세요.`,

  dayTrips: city => `${city}에서 당일치기로 좋은 곳이에요. 시간은 편도 기준이에요.`,
  dayTripPlanned: (day, town, sight) =>
    `${day}일차를 ${town} 당일치기로 짜 봤어요. ${sight}에도 들러요.`,
  noDayTrip: town =>
    `${markTopic(town)} 너무 멀거나 온전히 비는 날이 없어서 당일치기로 넣기 어려워요.`,
  nightsChanged: (city, before, after) =>
    `${markObject(city)} ${before}박에서 ${after}박으로 바꿔 봤어요.`,
  nightsUnchanged: (city, nights) => `${markTopic(city)} 이미 ${nights}박이에요.`,
  noNightsLeft: city => `그러면 ${city}에서 묵는 날이 없어져요. 루트에서 뺄까요?`,
  cityAdded: (city, nights, previousCity) =>
    `${previousCity ? `${previousCity} 다음` : '맨 앞'}에 ${city} ${nights}박을 넣어 봤어요.`,
  tripLength: (nights, endDate) =>
    endDate ? `여행은 총 ${nights}박이 되고 ${endDate}에 끝나요.` : `여행은 총 ${nights}박이 돼요.`,
  checkBookings: '이미 예약한 항목은 날짜가 그대로이니 꼭 확인해 주세요.',
  overLimit: limits =>
    `그렇게는 할 수 없어요. 도시는 1~${limits.stopsPerTrip}곳, 도시마다 1~${limits.nightsPerStop}박, 전체 ${limits.nightsPerTrip}박과 일정 ${limits.scheduleItemsPerTrip}개까지 담을 수 있어요.`,

  categories: { eat: '맛집', shop: '쇼핑 장소', see: '볼거리' },
  nearest: (category, name) =>
    `가이드에서 ${josa(name, '와/과')} 가장 가까운 ${josa(category, '이에요/예요')}.`,
  bestInCity: (category, city) => `가이드가 추천하는 ${city} ${josa(category, '이에요/예요')}.`,
  noExactMatch: '딱 맞는 곳은 없어서 다른 곳을 골라 봤어요.',
  nothingNearby: name => `가이드에는 ${name} 주변에 그런 곳이 없어요.`,

  openOn: (name, date, hours) => `${name}의 ${date} 운영 시간은 ${hours}이에요.`,
  closedOn: (name, date) => `${markTopic(name)} ${date}에 휴무예요.`,
  usualHours: name => `${name} 운영 시간이에요.`,
  everyDay: '매일',
  closed: '휴무',
  holidayHours: '계절이나 공휴일에 따라 달라질 수 있어요.',
  hoursUnknown: name => `${name} 운영 시간은 정보가 없어요. 가기 전에 확인해 주세요.`,
  visitLength: duration => `${duration} 정도 잡으면 좋아요.`,
  admission: (name, price, year) =>
    `${name} 입장료는 성인 ${price} 정도예요${year ? ` (${year}년 기준)` : ''}.`,
  admissionFree: name => `${markTopic(name)} 입장료가 없어요.`,
  admissionUnknown: name => `${name} 가격은 정보가 없어요.`,
  bookAhead: {
    required: name => `${markTopic(name)} 사전 예약이 꼭 필요해요.`,
    recommended: name => `${markTopic(name)} 미리 예약하는 게 좋아요.`,
    optional: name => `가이드 기준으로 ${markTopic(name)} 미리 예약하지 않아도 돼요.`,
  },

  modes: {
    walk: '도보',
    ...LABELS.ko.transitMode,
    ...LABELS.ko.travelMode,
  },
  lodging: '숙소',
  cityCentre: '시내 중심',
  travelTime: (from, to, duration) => `${from}에서 ${to}까지 ${duration}쯤 걸려요.`,
  fare: amount => `미리 예매하면 1인 ${amount} 정도예요.`,
  includesAirport: '공항을 오가는 시간까지 포함했어요.',
  straightLine: distance => `대중교통 경로가 없어 직선거리 ${distance} 기준으로 어림한 시간이에요.`,
  noJourney: (from, to) => `그 시기에 ${from}에서 ${to}까지 가는 교통편은 정보가 없어요.`,
  firstStop: city => `${markTopic(city)} 첫 도시예요. 인천 출발 항공편은 견적에서 볼 수 있어요.`,

  total: (amount, travellers) => `${travellers}명 기준 총 ${amount} 정도예요.`,
  costParts: { flights: '항공', lodging: '숙소', legs: '도시 간 이동' },
  budget: (amount, isOver) => `예산보다 ${amount} ${isOver ? '많아요' : '적어요'}.`,
  fromEstimate: '최근 견적 기준이고 식비와 입장료는 별도예요.',
  fromTypicalPrices:
    '일반적인 가격 기준이고 식비와 입장료는 별도예요. 자세한 내용은 견적에서 볼 수 있어요.',
  savingTips:
    '경비를 줄이려면 견적에서 날짜나 항공편, 숙소를 바꿔 보세요. 숙박을 줄이는 건 제가 도와드릴게요.',
  transitFree: '시내 교통이 무료이거나 숙박객 카드로 탈 수 있어요.',
  transitSingles: (cost, rideCount) =>
    `패스 없이 1회권이 가장 싸요. ${rideCount}번 타면 1인 ${cost} 정도예요.`,
  transitPass: (tickets, saving) =>
    `1인당 ${tickets} 구매를 추천해요. 1회권보다 총 ${saving} 아껴요.`,
  transitUnknown: '그 도시의 교통 요금은 정보가 없어요.',

  passName: ({ family, travelDays, validity: { count, unit } }) =>
    `${PASS_NAMES[family]} ${travelDays ? `선택 ${travelDays}일` : `${count}${unit === 'day' ? '일' : '개월'}`}권`,
  passSaves: (passes, saving) =>
    `${markObject(passes)} 사면 좌석 예약비를 내고도 총 ${saving} 아껴요.`,
  noPassPays: '이 루트는 패스보다 구간권이 나아요.',
  ticketsTotal: amount => `구간권만 사면 총 ${amount} 정도예요.`,
  eurailLoses: amount => `유레일 패스는 좌석 예약비까지 ${amount} 더 들어요.`,
  seePasses: '자세한 비교는 여행 도구의 패스 화면에 있어요.',
  bookFor: (date, time) =>
    `${date}${time ? ` ${time}` : ''} 방문 예정이니 그날 표가 열리면 바로 예약하세요.`,
  whenToBook: '이때 예약하면 좋아요.',
  bookNow: '지금',
  daysAhead: count => `${count}일 전`,
  bookingEdges: { from: date => `${date}부터`, by: date => `${date}까지` },

  greeting: '안녕하세요! 무엇을 도와드릴까요?',
  abilities:
    '일정 짜기와 고치기, 숙박이나 도시 추가, 맛집과 쇼핑 찾기를 도와드려요. 경비, 패스, 예약 시기, 운영 시간, 가는 길도 물어보세요.',
  unsupported:
    '죄송하지만 그건 도와드릴 수 없어요. 예약이나 결제는 하지 못하고, 날씨처럼 두루 가이드에 없는 정보는 몰라요.',
  notUnderstood: '죄송해요, 잘 이해하지 못했어요. 조금 다르게 말씀해 주시겠어요?',
  useButtons: '제가 여행을 직접 바꾸지는 않아요. 제안 카드에서 수락, 거절, 되돌리기를 눌러 주세요.',
  welcome: '도움이 되어 기뻐요. 언제든 물어보세요.',
  tooManyRequests: count => `요청 ${count}개까지만 살펴봤어요. 나머지는 따로 보내 주세요.`,
  tooManyEdits: '한 번에 바꾸기에는 너무 많아요. 도시별로 나눠서 해 볼까요?',
};
