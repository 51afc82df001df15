import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    now: 'Book now',
    from: 'Book from {{date}}',
    between: 'Book {{dates}}',
    onTheDay: 'Buy on the day',
    next: 'Book next',
    showAll: 'Show all {{total}}',
    showFewer: 'Show fewer',
    locked: 'Know when to book',
    lockedHint: 'A pack gives each flight, train and stay its best date, and reminds you.',
    reminder: {
      channel: 'Booking reminders',
      title: 'Time to book',
      enable: 'Remind me on these dates',
      enabled: "We'll remind you on each date.",
      refused: "Notifications are off. Allow them in your phone's settings to get reminders.",
    },
  },
  ko: {
    now: '지금 예약하세요',
    from: '{{date}}부터 예약',
    between: '{{dates}} 예약 추천',
    onTheDay: '당일에 사도 돼요',
    next: '다음에 예약할 것',
    showAll: '{{total}}개 모두 보기',
    showFewer: '접기',
    locked: '언제 예약하면 좋을까요?',
    lockedHint: '팩이 있으면 항공·기차·숙소마다 예약하기 좋은 날을 알려 드려요.',
    reminder: {
      channel: '예약 알림',
      title: '예약할 때가 됐어요',
      enable: '예약할 날 알림 받기',
      enabled: '예약할 날이 되면 알려 드릴게요.',
      refused: '알림이 꺼져 있어요. 휴대폰 설정에서 알림을 허용해 주세요.',
    },
  },
});
