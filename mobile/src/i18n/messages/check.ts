import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    findingCount_one: '{{count}} thing to check',
    findingCount_other: '{{count}} things to check',
    allClear: {
      title: 'All clear',
      detail: 'Every night has a bed, every move has a ticket, and nothing clashes.',
    },
    guidesMissing:
      'Some city guides are not on this phone yet, so their closing days were not checked.',
    kind: {
      noDates: 'No dates',
      missingBed: 'No bed',
      missingTicket: 'No ticket',
      overlap: 'Overlap',
      tightConnection: 'Too little time',
      closedPlace: 'Closed that day',
      holiday: 'Public holiday',
      outsideTrip: 'Outside the trip',
      needsReview: 'Route changed',
      cancellationDeadline: 'Cancellation deadline',
      schengenLimit: 'Over the Schengen limit',
      ukEta: 'Entry rule',
    },
    fix: {
      setDate: 'Set a start date',
      addLodging: 'Add lodging',
      addTicket: 'Add ticket',
      changeTime: 'Change the time',
      openBooking: 'Open booking',
      review: 'Review in Bookings',
      move: 'Move to {{target}}',
      acknowledge: 'I checked the hours',
      editRoute: 'Shorten the route',
      openChecklist: 'Open checklist',
    },
    korea: 'Korea',
    unscheduled: 'Unscheduled',
    moved: 'Visit moved',
    acknowledged: 'Holiday marked as checked',
    noDates: {
      title: 'When do you leave?',
      detail: 'Beds, tickets and closing days are checked by date.',
    },
    tightConnection:
      '{{date}}: only {{available}} after {{previous}}. Allow at least {{required}}.',
    closedOnDate: 'Closed on {{date}}.',
    closedDuringStay: 'Closed on {{date}}, and on your other days there.',
    holiday: '{{date}}: sights and shops may be closed, and transport may run less often.',
    needsReview: 'This booking kept its dates when the trip changed.',
    cancellationDeadline: 'Free cancellation ends on {{date}}.',
    ukEta: {
      title: 'The UK requires an ETA',
      detail:
        'Each traveller, children too, needs one before boarding ({{fee}}). Tick it in the checklist once approved.',
    },
    schengenDays: 'Schengen stay: {{count}} of {{maxDays}} days',
    schengenRule:
      'Without a visa you may stay {{maxDays}} days in any {{windowDays}}. Your other booked trips count too.',
    entryRules: 'Entry rules',
    entryRulesDate:
      'For a Korean passport, as of {{date}}. Rules change, so check official sources before you leave.',
  },
  ko: {
    findingCount_other: '확인할 것 {{count}}개',
    allClear: {
      title: '문제없어요',
      detail: '숙소와 교통편이 빠짐없이 있고, 겹치는 일정도 없어요.',
    },
    guidesMissing: '아직 받지 못한 도시 가이드가 있어 일부 휴무일은 확인하지 못했어요.',
    kind: {
      noDates: '날짜 미정',
      missingBed: '숙소 없음',
      missingTicket: '교통편 없음',
      overlap: '일정 겹침',
      tightConnection: '이동 시간 부족',
      closedPlace: '휴무일',
      holiday: '현지 공휴일',
      outsideTrip: '여행 기간 밖 예약',
      needsReview: '루트 변경됨',
      cancellationDeadline: '무료 취소 마감',
      schengenLimit: '솅겐 체류 한도 초과',
      ukEta: '입국 조건',
    },
    fix: {
      setDate: '시작일 정하기',
      addLodging: '숙소 추가',
      addTicket: '교통편 추가',
      changeTime: '시간 바꾸기',
      openBooking: '예약 열기',
      review: '예약에서 확인',
      move: '{{target}} 일정으로 옮기기',
      acknowledge: '운영 시간 확인했어요',
      editRoute: '루트 줄이기',
      openChecklist: '체크리스트 열기',
    },
    korea: '한국',
    unscheduled: '날짜 미정',
    moved: '일정을 옮겼어요',
    acknowledged: '공휴일을 확인했어요',
    noDates: {
      title: '언제 떠나세요?',
      detail: '날짜를 정하면 숙소, 교통편, 휴무일을 점검해 드려요.',
    },
    tightConnection:
      '{{date}} {{previous}} 이후 여유가 {{available}}뿐이에요. {{required}} 이상 잡아 주세요.',
    closedOnDate: '{{date}}에는 문을 닫아요.',
    closedDuringStay: '{{date}}뿐 아니라 머무는 동안 내내 문을 닫아요.',
    holiday: '{{date}}에는 명소와 상점이 쉬거나 교통편이 줄 수 있어요.',
    needsReview: '여행은 바뀌었는데 이 예약의 날짜는 그대로예요.',
    cancellationDeadline: '{{date}}까지만 무료로 취소할 수 있어요.',
    ukEta: {
      title: '영국은 ETA가 필요해요',
      detail:
        '아이를 포함해 모두 탑승 전에 받아야 해요(1인 {{fee}}). 승인되면 체크리스트에 표시해 주세요.',
    },
    schengenDays: '솅겐 체류 {{count}}일 (최대 {{maxDays}}일)',
    schengenRule:
      '무비자로는 {{windowDays}}일 중 {{maxDays}}일까지 머물 수 있어요. 예약한 다른 여행도 함께 셌어요.',
    entryRules: '입국 조건',
    entryRulesDate:
      '대한민국 여권, {{date}} 기준이에요. 바뀔 수 있으니 출발 전에 공식 안내를 확인해 주세요.',
  },
});
