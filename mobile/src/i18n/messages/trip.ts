import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    panel: { route: 'Route', estimate: 'Estimate', bookings: 'Bookings', days: 'Days' },
    tools: 'Trip tools',
    noDates: 'No dates yet',
    tool: {
      Assistant: { title: 'Assistant', summary: 'Plan and change days by chat' },
      TripCheck: { title: 'Trip check', summary: 'Find gaps and clashes before you go' },
      Passes: { title: 'Passes', summary: 'See whether a rail or city pass pays off' },
      Guidebook: { title: 'Guidebook', summary: 'Your trip as a PDF to carry' },
      Expenses: { title: 'Shared costs', summary: 'Log spending and settle up' },
      Checklist: { title: 'Checklist', summary: 'What to do and what to pack' },
      Exports: { title: 'Export', summary: 'To a calendar, map app or spreadsheet' },
      Share: { title: 'Share & members', summary: 'Send a link or invite companions' },
    },
  },
  ko: {
    panel: { route: '루트', estimate: '견적', bookings: '예약', days: '일정' },
    tools: '여행 도구',
    noDates: '날짜 미정',
    tool: {
      Assistant: { title: '어시스턴트', summary: '대화로 일정을 짜고 고쳐요' },
      TripCheck: { title: '여행 점검', summary: '빠진 예약과 겹친 일정을 찾아요' },
      Passes: { title: '패스 계산기', summary: '철도 패스와 교통권이 이득인지 따져요' },
      Guidebook: { title: '가이드북', summary: '내 여행을 PDF 한 권으로' },
      Expenses: { title: '공동 경비', summary: '쓴 돈을 적고 정산해요' },
      Checklist: { title: '체크리스트', summary: '할 일과 챙길 짐' },
      Exports: { title: '내보내기', summary: '캘린더, 지도 앱, 엑셀로' },
      Share: { title: '공유와 멤버', summary: '링크를 보내거나 동행을 초대해요' },
    },
  },
});
