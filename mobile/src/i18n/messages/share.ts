import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    members: {
      title: 'Members',
      self: 'You',
      unnamed: { owner: 'Owner', editor: 'Companion {{number}}' },
      role: { owner: 'Manages links and members', editor: 'Can edit' },
      remove: 'Remove',
      removeNamed: 'Remove {{name}}',
      removeMessage:
        'The trip leaves their phone, and the invite they used stops working for everyone. What they added stays.',
    },
    nickname: {
      edit: 'Change my nickname',
      label: 'Nickname (optional)',
      hint: 'So that your companions know who you are',
      invalid: 'Use at most {{nicknameLength}} characters.',
    },
    section: { edit: 'Plan together', view: 'View only' },
    link: {
      invite: {
        title: 'Invite link',
        summary: 'Anyone with this invite can join in the app, and see and edit the whole trip.',
        create: 'Invite companions',
        message: 'Plan “{{title}}” with me on Duru',
      },
      itinerary: {
        title: 'Itinerary link',
        summary: 'Opens without the app. Prices, notes and confirmation codes stay private.',
        create: 'Share the itinerary',
        message: 'The itinerary for “{{title}}”',
      },
      estimate: {
        title: 'Estimate link',
        summary: 'Shows the total, lodgings on a map and a suggested schedule.',
        create: 'Share',
        message: 'The estimate for “{{title}}”',
      },
    },
    send: 'Send',
    openPage: 'Open the link',
    revoke: {
      title: 'Revoke this link?',
      confirm: 'Revoke',
      edit: 'Nobody else can join with it. Companions who have joined stay.',
      view: 'It stops working for everyone who has it.',
    },
    ownerOnly: "Only the trip's owner can send links and invites.",
    leave: {
      title: 'Leave this trip',
      message:
        'The trip leaves your phone, and you need an invite to return. What you added stays.',
      confirm: 'Leave',
    },
    join: {
      title: 'Join a trip',
      intro: 'Has a companion invited you? Paste what they sent.',
      code: 'Invite link or code',
      codeHint: 'You can paste the whole message.',
      invalidCode: "There's no invite in that text. Copy the whole link and try again.",
      find: 'Continue',
      invited: 'You are invited to plan this trip together.',
      invitedBy: '{{name}} invited you to plan this trip together.',
      alreadyMember: 'You are already a member of this trip.',
      confirm: 'Join this trip',
      open: 'Open the trip',
      notFound: 'That is not an edit invite',
      askAgain: "Ask the trip's owner for a new invite.",
      changeCode: 'Paste another invite',
    },
  },
  ko: {
    members: {
      title: '멤버',
      self: '나',
      unnamed: { owner: '만든 사람', editor: '동행 {{number}}' },
      role: { owner: '링크와 멤버를 관리해요', editor: '함께 편집해요' },
      remove: '내보내기',
      removeNamed: '{{name}} 내보내기',
      removeMessage:
        '이 멤버의 휴대폰에서 여행이 사라지고, 참여할 때 쓴 초대 링크는 아무도 쓸 수 없게 돼요. 추가한 내용은 그대로 남아요.',
    },
    nickname: {
      edit: '내 닉네임 바꾸기',
      label: '닉네임 (선택)',
      hint: '동행이 나를 알아볼 수 있는 이름이면 돼요',
      invalid: '{{nicknameLength}}자까지 쓸 수 있어요.',
    },
    section: { edit: '함께 계획하기', view: '보기 전용' },
    link: {
      invite: {
        title: '초대 링크',
        summary: '링크를 받은 사람은 누구나 앱에서 참여해 여행 전체를 보고 고칠 수 있어요.',
        create: '동행 초대하기',
        message: '‘{{title}}’ 두루에서 같이 계획해요',
      },
      itinerary: {
        title: '일정 링크',
        summary: '앱 없이도 열려요. 가격과 메모, 예약 번호는 보이지 않아요.',
        create: '일정 공유하기',
        message: '‘{{title}}’ 일정이에요',
      },
      estimate: {
        title: '견적 링크',
        summary: '총액과 숙소 위치, 추천 일정을 보여 줘요.',
        create: '견적 공유',
        message: '‘{{title}}’ 견적이에요',
      },
    },
    send: '보내기',
    openPage: '링크 열어 보기',
    revoke: {
      title: '이 링크의 공유를 중지할까요?',
      confirm: '공유 중지',
      edit: '이 링크로는 더 이상 참여할 수 없어요. 이미 참여한 동행은 그대로 남아요.',
      view: '링크를 받은 사람 모두 더 이상 열 수 없어요.',
    },
    ownerOnly: '링크 공유와 초대는 여행을 만든 사람만 할 수 있어요.',
    leave: {
      title: '이 여행에서 나가기',
      message:
        '내 휴대폰에서 여행이 사라지고, 다시 참여하려면 초대가 필요해요. 내가 추가한 내용은 그대로 남아요.',
      confirm: '나가기',
    },
    join: {
      title: '초대로 참여',
      intro: '동행에게 초대를 받았나요? 받은 내용을 붙여 넣어 주세요.',
      code: '초대 링크 또는 코드',
      codeHint: '메시지를 통째로 붙여 넣어도 돼요.',
      invalidCode: '초대 코드를 찾지 못했어요. 링크 전체를 복사해 주세요.',
      find: '계속',
      invited: '함께 계획하자는 초대를 받았어요.',
      invitedBy: '{{name}} 님이 함께 계획하자고 초대했어요.',
      alreadyMember: '이미 참여하고 있는 여행이에요.',
      confirm: '여행에 참여하기',
      open: '여행 열기',
      notFound: '초대 링크가 아니에요',
      askAgain: '여행을 만든 사람에게 새 초대 링크를 요청해 주세요.',
      changeCode: '다른 초대 붙여 넣기',
    },
  },
});
