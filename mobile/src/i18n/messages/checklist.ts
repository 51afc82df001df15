import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    kind: { todo: 'To do', packing: 'Packing' },
    newItem: { todo: 'Add something to do', packing: 'Add something to pack' },
    progress: '{{doneCount}} of {{totalCount}} done',
    empty: 'This list is empty. Add an item above.',
    openSite: 'Official site: {{title}}',
    remove: 'Remove: {{title}}',
    removed: 'Item removed',
    restore: 'Restore removed suggestions',
    template: {
      passportValidity: {
        title: 'Check passport expiry dates',
        hint: 'Six months left is enough everywhere in Europe',
      },
      ukEta: { title: 'Get a UK ETA', hint: 'For each traveller, at least 3 working days ahead' },
      etias: {
        title: 'Check whether ETIAS has started',
        hint: 'Once it starts, you need it to enter the Schengen area',
      },
      insurance: {
        title: 'Buy travel insurance',
        hint: 'Check that it covers theft of belongings',
      },
      mobileData: {
        title: 'Arrange an eSIM or roaming',
        hint: 'Check that it covers every country on the route',
      },
      travelCard: { title: 'Get a card that works abroad', hint: 'Take a spare, and know the PIN' },
      cash: { title: 'Get some cash', hint: 'You will pay in {{currencies}}' },
      familyCertificate: {
        title: 'Print a family certificate in English',
        hint: "Useful at borders when a child's surname differs",
      },
      honeymoonNote: {
        title: 'Tell hotels it is your honeymoon',
        hint: 'Some offer a better room or a small gift',
      },
      studentCard: {
        title: 'Get an international student card',
        hint: 'If you study, many museums cost less',
      },
      onlineCheckIn: {
        title: 'Check in online',
        hint: 'It usually opens 24 to 48 hours before the flight',
      },
      passport: { title: 'Passport', hint: 'Keep a copy and two photos in another bag' },
      plugAdapter: {
        title: 'Plug adapter',
        hint: 'Korean plugs may not fit sockets of type {{plugTypes}}',
      },
      charger: { title: 'Chargers and a power bank', hint: 'A power bank goes in your cabin bag' },
      medicine: {
        title: 'Medicine',
        hint: 'For colds, pain and digestion, plus any prescriptions',
      },
      toiletries: { title: 'Toothbrush and slippers', hint: 'European hotels rarely provide them' },
      antiTheft: { title: 'Phone strap and a zipped bag', hint: 'Against pickpockets' },
      umbrella: { title: 'Folding umbrella', hint: 'Or a light raincoat' },
      winterGear: { title: 'Winter clothes', hint: 'A warm coat, gloves and hand warmers' },
      lightJacket: { title: 'Light jacket', hint: 'Mornings and evenings are cool' },
      sunProtection: {
        title: 'Sunscreen and sunglasses',
        hint: 'The sun is strong in summer and at altitude',
      },
      mountainGear: {
        title: 'Warm layer and sturdy shoes',
        hint: 'Summits are cold even in summer',
      },
      swimwear: { title: 'Swimwear', hint: 'For beaches, lakes and baths' },
      hostelKit: { title: 'Padlock, towel and earplugs', hint: 'For hostel dorms' },
      laundryKit: { title: 'Laundry sheets', hint: 'Wash on the way and pack less' },
      childKit: {
        title: "Children's medicine and snacks",
        hint: 'And something to do on long rides',
      },
      stroller: {
        title: 'Stroller or baby carrier',
        hint: 'A carrier is easier on cobbles and stairs',
      },
    },
  },
  ko: {
    kind: { todo: '할 일', packing: '챙길 짐' },
    newItem: { todo: '할 일 추가', packing: '챙길 짐 추가' },
    progress: '{{totalCount}}개 중 {{doneCount}}개 완료',
    empty: '목록이 비었어요. 위에서 추가해 보세요.',
    openSite: '공식 사이트: {{title}}',
    remove: '삭제: {{title}}',
    removed: '항목을 삭제했어요',
    restore: '삭제한 추천 항목 되살리기',
    template: {
      passportValidity: {
        title: '여권 유효기간 확인',
        hint: '6개월 이상 남아 있으면 유럽 어디든 안심이에요',
      },
      ukEta: { title: '영국 ETA 받기', hint: '일행 모두, 늦어도 영업일 3일 전에 신청해요' },
      etias: {
        title: 'ETIAS 시행 여부 확인',
        hint: '시행되면 솅겐 국가에 입국하기 전에 받아야 해요',
      },
      insurance: { title: '여행자 보험 가입', hint: '휴대품 도난도 보장하는지 확인해요' },
      mobileData: { title: 'eSIM 또는 로밍 준비', hint: '가는 나라에서 모두 되는지 확인해요' },
      travelCard: { title: '해외 결제 카드 준비', hint: '여분 카드를 챙기고 비밀번호도 확인해요' },
      cash: { title: '현금 조금 환전', hint: '이번 여행에서 쓰는 통화: {{currencies}}' },
      familyCertificate: {
        title: '영문 가족관계 서류 발급',
        hint: '아이와 성이 다르면 입국 심사에서 물어볼 수 있어요',
      },
      honeymoonNote: {
        title: '숙소에 신혼여행이라고 알리기',
        hint: '객실 업그레이드나 작은 선물을 주는 곳도 있어요',
      },
      studentCard: { title: '국제학생증 발급', hint: '학생이라면 박물관 할인을 받을 수 있어요' },
      onlineCheckIn: { title: '항공권 온라인 체크인', hint: '보통 출발 24~48시간 전에 열려요' },
      passport: { title: '여권', hint: '사본과 여권 사진 2장은 다른 가방에 넣어요' },
      plugAdapter: {
        title: '멀티 어댑터',
        hint: '{{plugTypes}} 타입 콘센트에는 한국 플러그가 안 맞을 수 있어요',
      },
      charger: { title: '충전기와 보조 배터리', hint: '보조 배터리는 기내에 들고 타야 해요' },
      medicine: { title: '상비약', hint: '감기약, 진통제, 소화제와 평소 먹는 약' },
      toiletries: { title: '칫솔, 치약, 슬리퍼', hint: '유럽 숙소에는 없는 경우가 많아요' },
      antiTheft: { title: '휴대폰 스트랩과 지퍼 가방', hint: '소매치기에 대비해요' },
      umbrella: { title: '접이식 우산', hint: '가벼운 우비도 좋아요' },
      winterGear: { title: '방한용품', hint: '패딩, 장갑, 핫팩' },
      lightJacket: { title: '얇은 겉옷', hint: '아침저녁으로 쌀쌀해요' },
      sunProtection: { title: '선크림과 선글라스', hint: '여름과 고산 지대는 햇볕이 강해요' },
      mountainGear: { title: '경량 패딩과 트레킹화', hint: '산 위는 여름에도 추워요' },
      swimwear: { title: '수영복', hint: '바다, 호수, 온천에서 필요해요' },
      hostelKit: { title: '자물쇠, 수건, 귀마개', hint: '호스텔 도미토리에서 필요해요' },
      laundryKit: { title: '시트 세제', hint: '중간에 빨래하면 짐이 줄어요' },
      childKit: { title: '아이 해열제와 간식', hint: '긴 이동에 대비한 놀 거리도 챙겨요' },
      stroller: { title: '휴대용 유모차나 아기띠', hint: '돌길과 계단에서는 아기띠가 편해요' },
    },
  },
});
