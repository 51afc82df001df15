import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    section: { routes: 'Routes', estimates: 'Estimates', guides: 'City guides' },
    origin: {
      routes: 'Routes that Duru recommends.',
      estimates: 'Estimates that travellers received in Duru, without names or dates.',
    },
    anySeason: 'Any season',
    anyTripType: 'Any trip',
    stop: '{{city}}\u00a0{{nights}}',
    useRoute: 'Use this route',
    perPerson: '{{amount}} each',
    part: { flightsKrw: 'Flights', lodgingKrw: 'Lodging', legsKrw: 'Between cities' },
    priceNote: "Typical prices for this traveller's dates, not a quote. Yours will differ.",
    noMatch: 'Nothing for these filters yet',
    clearFilters: 'Clear filters',
    noEstimates: 'No estimates yet',
    noEstimatesHint: 'Only real estimates are listed. Pick a route and get the first one.',
    popularCities: 'Popular cities',
  },
  ko: {
    section: { routes: '추천 루트', estimates: '실제 견적', guides: '도시 가이드' },
    origin: {
      routes: '두루가 추천하는 루트예요.',
      estimates: '여행자들이 두루에서 받은 견적이에요. 이름과 날짜는 뺐어요.',
    },
    anySeason: '모든 계절',
    anyTripType: '모든 여행',
    stop: '{{city}}\u00a0{{nights}}박',
    useRoute: '이 루트로 시작하기',
    perPerson: '1인 {{amount}}',
    part: { flightsKrw: '항공권', lodgingKrw: '숙소', legsKrw: '도시 간 이동' },
    priceNote: '이 여행자의 날짜에 맞춘 평소 가격이에요. 날짜와 인원에 따라 달라져요.',
    noMatch: '조건에 맞는 결과가 아직 없어요',
    clearFilters: '필터 지우기',
    noEstimates: '아직 견적이 없어요',
    noEstimatesHint: '실제로 받은 견적만 보여 드려요. 루트를 골라 첫 견적을 받아 보세요.',
    popularCities: '인기 도시',
  },
});
