import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    title: 'Guidebook',
    offer: {
      title: 'A guidebook made for this trip',
      message:
        'Your bookings, a map and directions for each day, and picks and fares for each city, in one PDF to print or read offline. It comes with the Self Pack.',
    },
    generating: 'Making your guidebook. Once it is made, it opens offline too.',
    regenerate: 'Make it again',
    tripChanged: 'The trip has changed since this guidebook was made.',
    otherLanguage: 'This copy was made in Korean.',
    update: 'Update the guidebook',
    viewerFailed: {
      title: "The guidebook couldn't be shown",
      message: 'Open it again, or save or share it to read it in another app.',
      retry: 'Open again',
    },
  },
  ko: {
    title: '가이드북',
    offer: {
      title: '내 여행만을 위한 가이드북',
      message:
        '예약, 날짜별 지도와 길 안내, 도시별 추천 장소와 교통 요금을 PDF 한 권에 담아요. 인쇄하거나 오프라인에서 볼 수 있어요. 셀프 팩에 들어 있어요.',
    },
    generating: '가이드북을 만들고 있어요. 한 번 만들면 오프라인에서도 열려요.',
    regenerate: '다시 만들기',
    tripChanged: '가이드북을 만든 뒤에 여행이 바뀌었어요.',
    otherLanguage: '영어로 만든 가이드북이에요.',
    update: '가이드북 업데이트',
    viewerFailed: {
      title: '가이드북을 표시하지 못했어요',
      message: '다시 열어 보거나, 저장 또는 공유해서 다른 앱으로 읽어 보세요.',
      retry: '다시 열기',
    },
  },
});
