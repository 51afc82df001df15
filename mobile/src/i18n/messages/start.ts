import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    name: 'Duru',
    tagline: 'All around Europe,\nfrom one line.',
    summary: 'Routes, a cost in won, bookings in order and days you can really walk.',
    start: 'Start without signing in',
    privacy: 'Nothing to fill in. Your first route and estimate are free.',
    recover: 'I already have trips',
    loadError: {
      title: "Duru couldn't open your account",
      message: 'Your trips are safe. Unlock or restart the phone, then try again.',
      recover: 'Get my trips back by e-mail',
    },
  },
  ko: {
    name: '두루',
    tagline: '한 줄이면,\n유럽을 두루.',
    summary: '루트부터 원화 견적, 예약 순서, 걸어 다닐 하루 일정까지.',
    start: '로그인 없이 시작하기',
    privacy: '가입 절차가 없어요. 첫 루트와 견적은 무료예요.',
    recover: '이미 만든 여행이 있어요',
    loadError: {
      title: '계정을 열지 못했어요',
      message: '여행은 안전하게 저장되어 있어요. 잠금을 풀거나 휴대폰을 다시 켠 뒤 시도해 주세요.',
      recover: '이메일로 여행 가져오기',
    },
  },
});
