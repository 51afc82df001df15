import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    section: { account: 'Account', language: 'Language', data: 'My data', app: 'App' },
    protect: {
      title: 'Protect my trips',
      hint: 'Get them back on a new phone with an e-mail code',
      status: 'Protected with {{email}}',
    },
    packsHint: 'More estimates, pass advice and the assistant',
    activePack: '{{pack}} is active',
    deletedTrips: {
      title: 'Recently deleted trips',
      empty: 'No deleted trips',
      rule: 'A trip that you delete can be restored here for {{dayCount}} days.',
      purgeDate: 'Erased for good on {{date}}',
      restore: 'Restore',
      restoreTrip: 'Restore {{title}}',
      restored: 'The trip is back in My trips',
    },
    export: {
      title: 'Export all my data',
      hint: 'Everything Duru stores about you, in one file',
      saved: 'Your data has been saved',
    },
    deletion: {
      title: 'Delete my account',
      question: 'Delete your account?',
      consequences:
        "Your trips, estimates, chats and e-mail address are erased, and every phone is signed out. A trip that you share passes to the companion who joined first. Packs aren't refunded. This can't be undone.",
      confirm: 'Delete for good',
      done: 'Your account has been deleted',
    },
    about: {
      title: 'About Duru',
      hint: 'Prices, data sources and licences',
      prices: {
        title: 'Prices are typical, not quotes',
        text: "Fares and room prices are typical figures for the season, not live prices or availability. Check the operator's own site before you book.",
      },
      modelWritten: {
        title: 'What an AI model wrote',
        text: 'Descriptions, Korean names, recommended routes, transit line lists and most prices, opening hours and journey times are model-written and have not been checked by a person. Most positions and some timetables were checked against the sources below. Confirm anything that your day depends on.',
      },
      planner: {
        title: 'How Duru plans',
        text: "Routes, schedules and the assistant's replies come from Duru's own search of this data. What you type is never sent to an outside AI service.",
      },
      credits: {
        places: 'Places and maps',
        transit: 'City transit',
        travel: 'Travel, prices and public holidays',
        design: 'Typeface and icons',
      },
      publisherTerms: "The publisher's own terms",
    },
  },
  ko: {
    section: { account: '계정', language: '언어', data: '내 데이터', app: '앱' },
    protect: {
      title: '내 여행 보호하기',
      hint: '휴대폰을 바꿔도 이메일로 되찾을 수 있어요',
      status: '{{email}} 주소로 보호 중',
    },
    packsHint: '추가 견적, 패스 계산, 어시스턴트',
    activePack: '{{pack}} 이용 중',
    deletedTrips: {
      title: '최근 삭제한 여행',
      empty: '삭제한 여행이 없어요',
      rule: '삭제한 여행은 {{dayCount}}일 동안 여기서 복원할 수 있어요.',
      purgeDate: '{{date}}에 완전히 삭제돼요',
      restore: '복원',
      restoreTrip: '{{title}} 복원',
      restored: '내 여행으로 복원했어요',
    },
    export: {
      title: '내 데이터 모두 내보내기',
      hint: '두루에 저장된 내 정보를 파일 하나로 받아요',
      saved: '파일로 저장했어요',
    },
    deletion: {
      title: '계정 삭제',
      question: '계정을 삭제할까요?',
      consequences:
        '여행, 견적, 대화, 이메일 주소가 지워지고 모든 휴대폰에서 로그아웃돼요. 함께 쓰는 여행은 가장 먼저 참여한 동행에게 넘어가요. 팩은 환불되지 않아요. 삭제하면 되돌릴 수 없어요.',
      confirm: '완전히 삭제',
      done: '계정을 삭제했어요',
    },
    about: {
      title: '두루 정보',
      hint: '가격 안내, 데이터 출처와 라이선스',
      prices: {
        title: '실시간 판매가가 아닌 평소 가격이에요',
        text: '요금과 숙박비는 그 시기의 평소 가격이고, 실시간 가격이나 잔여 좌석이 아니에요. 예약하기 전에 공식 사이트에서 확인해 주세요.',
      },
      modelWritten: {
        title: 'AI 모델이 작성한 내용',
        text: '소개 글, 한국어 이름, 추천 루트, 대중교통 노선과 대부분의 가격, 운영 시간, 이동 시간은 AI 모델이 작성했고 사람이 검수하지 않았어요. 대부분의 위치와 일부 시간표는 아래 출처와 대조했어요. 중요한 일정은 꼭 한 번 더 확인해 주세요.',
      },
      planner: {
        title: '두루가 계획하는 방법',
        text: '루트, 일정, 어시스턴트의 답변은 두루가 이 데이터를 직접 탐색해서 만들어요. 입력한 내용을 외부 AI 서비스로 보내지 않아요.',
      },
      credits: {
        places: '장소와 지도',
        transit: '시내 교통',
        travel: '교통편, 가격, 공휴일',
        design: '글꼴과 아이콘',
      },
      publisherTerms: '제공 기관의 이용 조건',
    },
  },
});
