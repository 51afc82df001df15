import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    title: 'Export',
    intro: 'Each file is a copy of the trip as it is now.',
    save: 'Save',
    share: 'Share',
    saved: 'Saved {{name}}',
    calendar: {
      title: 'Calendar',
      summary: 'Bookings and the schedule, right in every time zone, for your calendar app.',
      empty: 'Add a booking, or set a start date and plan a day, to export a calendar.',
    },
    kml: {
      title: 'Places by day',
      summary: 'Your places and lodgings, for Google My Maps or Google Earth.',
      empty: 'Add places to the schedule to see them in Google My Maps.',
    },
    gpx: {
      title: 'Places for offline maps',
      summary: 'The same pins, for apps such as Organic Maps and OsmAnd.',
      empty: 'Add places to the schedule to take them to an offline map app.',
    },
    costs: {
      title: 'Costs',
      summary: 'Booking prices and shared costs, in won, for Excel or Google Sheets.',
      empty: 'Give a booking a price, or log a shared cost, to export a spreadsheet.',
    },
  },
  ko: {
    title: '내보내기',
    intro: '지금의 여행 내용을 파일로 만들어요.',
    save: '저장',
    share: '공유',
    saved: '{{name}} 파일을 저장했어요',
    calendar: {
      title: '캘린더',
      summary: '예약과 일정을 시차에 맞춰 캘린더 앱에 넣어요.',
      empty: '예약을 추가하거나, 시작일을 정하고 일정을 짜면 내보낼 수 있어요.',
    },
    kml: {
      title: '날짜별 장소',
      summary: '담은 장소와 숙소를 구글 내 지도나 구글 어스에서 봐요.',
      empty: '일정에 장소를 담으면 구글 내 지도에서 볼 수 있어요.',
    },
    gpx: {
      title: '오프라인 지도용 장소',
      summary: 'Organic Maps, OsmAnd 같은 지도 앱에 핀을 넣어요.',
      empty: '일정에 장소를 담으면 오프라인 지도 앱으로 가져갈 수 있어요.',
    },
    costs: {
      title: '비용',
      summary: '예약 금액과 공동 경비를 원화로 정리해 엑셀에서 열어요.',
      empty: '예약에 금액을 적거나 공동 경비를 기록하면 내보낼 수 있어요.',
    },
  },
});
