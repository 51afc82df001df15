import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    title: '3D preview',
    day: 'Day {{day}}',
    position: '{{number}} of {{total}}',
    firstPlace: 'The day starts here',
    distance: '{{distance}} from {{name}}, in a straight line',
    play: 'Play',
    pause: 'Pause',
    replay: 'Play again',
    previous: 'Previous place',
    next: 'Next place',
    emptyTitle: 'Nowhere to fly to yet',
    emptyMessage: 'Add places to this day, and the preview flies from one to the next.',
    backToDay: 'Back to the day',
  },
  ko: {
    title: '3D 미리보기',
    day: '{{day}}일차',
    position: '{{total}}곳 중 {{number}}번째',
    firstPlace: '여기서 하루를 시작해요',
    distance: '{{name}}에서 직선거리 {{distance}}',
    play: '재생',
    pause: '일시정지',
    replay: '다시 재생',
    previous: '이전 장소',
    next: '다음 장소',
    emptyTitle: '아직 둘러볼 장소가 없어요',
    emptyMessage: '일정에 장소를 담으면 순서대로 날아가며 보여 드려요.',
    backToDay: '일정으로 돌아가기',
  },
});
