import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    title: "Travellers' ages",
    hint: 'Give each age on the first day of travel. A blank counts as an adult.',
    traveller: 'Traveller {{number}}',
    adult: 'Adult',
    adults_one: '{{count}} adult',
    adults_other: '{{count}} adults',
    aged: 'Aged {{ages}}',
    invalid: 'Enter an age from 0 to 120.',
  },
  ko: {
    title: '여행자 나이',
    hint: '여행 첫날 기준 만 나이를 적어 주세요. 비워 두면 성인으로 계산해요.',
    traveller: '여행자 {{number}}',
    adult: '성인',
    adults_other: '성인 {{count}}명',
    aged: '만 {{ages}}세',
    invalid: '0부터 120 사이의 나이를 적어 주세요.',
  },
});
