import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    invalidText: "This has a character that can't be saved.",
    money: {
      currency: 'Currency',
      converted: '{{amount}} at the rate of {{date}}',
      saved: '{{amount}}, as converted when it was saved',
      invalid: 'Check the amount. For example, 1,234.50.',
      invalidKrw: 'Check the amount and the currency. Won has no decimals.',
    },
    pin: {
      label: 'Location',
      placeholder: 'Place a pin on the map',
      instruction: 'Tap the map',
      search: 'Find a nearby place',
      here: 'Here',
      confirm: 'Use this location',
    },
  },
  ko: {
    invalidText: '저장할 수 없는 문자가 있어요.',
    money: {
      currency: '통화',
      converted: '{{amount}} ({{date}} 환율)',
      saved: '{{amount}} (저장할 때 환산한 금액)',
      invalid: '금액을 확인해 주세요. 예: 1,234.50',
      invalidKrw: '금액과 통화를 확인해 주세요. 예: 300,000 또는 30만',
    },
    pin: {
      label: '위치',
      placeholder: '지도에 핀 꽂기',
      instruction: '지도를 눌러 주세요',
      search: '가까운 장소로 찾기',
      here: '여기',
      confirm: '이 위치로 하기',
    },
  },
});
