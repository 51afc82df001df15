import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    waiting_one: '{{count}} waiting to sync',
    waiting_other: '{{count}} waiting to sync',
    rejected_one: "A change to “{{title}}” couldn't be saved.",
    rejected_other: "{{count}} changes to “{{title}}” couldn't be saved.",
    removed: 'You are no longer a member of “{{title}}”.',
    deleted: '“{{title}}” was deleted by its owner.',
    unsent_one: 'One of your changes was not saved.',
    unsent_other: '{{count}} of your changes were not saved.',
    storageError:
      "This phone couldn't store your latest changes. Free some space, and keep Duru open until they have synced.",
    details: 'Details',
    dismiss: 'Dismiss',
    unsavedTitle: 'Changes that were not saved',
    copyHint: 'Press and hold any text to copy it.',
    edit: {
      add: 'Add: {{text}}',
      change: 'Change: {{text}}',
      move: 'Move: {{text}}',
      remove: 'Remove: {{text}}',
      unnamed: 'trip details',
    },
  },
  ko: {
    waiting_other: '{{count}}건 동기화 대기 중',
    rejected_other: '‘{{title}}’의 변경 {{count}}건을 저장하지 못했어요.',
    removed: '더 이상 ‘{{title}}’의 멤버가 아니에요.',
    deleted: '만든 사람이 여행을 삭제했어요: ‘{{title}}’',
    unsent_other: '내가 바꾼 내용 {{count}}건은 저장되지 않았어요.',
    storageError:
      '최근 변경을 휴대폰에 저장하지 못했어요. 저장 공간을 비우고, 동기화가 끝날 때까지 앱을 켜 두세요.',
    details: '자세히',
    dismiss: '알림 지우기',
    unsavedTitle: '저장되지 않은 변경',
    copyHint: '글자를 길게 누르면 복사할 수 있어요.',
    edit: {
      add: '추가: {{text}}',
      change: '수정: {{text}}',
      move: '이동: {{text}}',
      remove: '삭제: {{text}}',
      unnamed: '여행 정보',
    },
  },
});
