import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    ProtectTrips: {
      title: 'Protect my trips',
      introduction:
        'Add an e-mail address to get your trips and packs back if you lose or change your phone. If you used it on another phone, those trips join the ones here.',
    },
    RecoverTrips: {
      title: 'Get my trips back',
      introduction:
        'Enter the address that you gave in "Protect my trips". Your trips and packs will come to this phone.',
    },
    alreadyProtected:
      'Your trips are protected with {{email}}. Confirm it again to sign other phones out, or enter another address to replace it.',
    email: {
      label: 'E-mail address',
      hint: 'Used only for these codes. No password, no newsletters.',
      invalid: 'Enter an address such as name@example.com.',
    },
    sendCode: 'Send me a code',
    codeSent: 'We sent a code to {{email}}.',
    code: {
      label: 'Code',
      hint: "It works for {{validityMin}} minutes. If it hasn't come, look in your spam folder.",
      invalid: 'Enter the {{digitCount}} digits from the e-mail.',
    },
    signOut: {
      label: 'Sign out my other phones',
      hint: 'For a lost phone. Your trips leave it the next time it connects.',
    },
    confirm: 'Confirm',
    resend: 'Send a new code',
    resent: 'We sent a new code',
    changeEmail: 'Use another address',
    outcome: {
      protected: 'Your trips are protected',
      recovered: 'Your trips and packs are back',
      created: 'This address had no trips. It protects those that you make from now on.',
    },
    error: {
      invalid_code: 'That code is wrong or no longer works. Check it, or ask for a new one.',
      rate_limited: 'Too many tries. Try again in an hour.',
      unavailable: "Duru can't send e-mail right now. Please try again later.",
    },
  },
  ko: {
    ProtectTrips: {
      title: '내 여행 보호하기',
      introduction:
        '이메일을 등록하면 휴대폰을 잃어버리거나 바꿔도 여행과 팩을 되찾을 수 있어요. 다른 휴대폰에서 등록한 주소라면 두 휴대폰의 여행이 합쳐져요.',
    },
    RecoverTrips: {
      title: '내 여행 가져오기',
      introduction:
        '‘내 여행 보호하기’에 등록한 주소를 입력해 주세요. 여행과 팩을 이 휴대폰으로 가져와요.',
    },
    alreadyProtected:
      '{{email}} 주소로 보호 중이에요. 다른 휴대폰을 로그아웃하려면 다시 인증하고, 주소를 바꾸려면 새 주소를 입력해 주세요.',
    email: {
      label: '이메일 주소',
      hint: '인증번호를 보낼 때만 써요. 비밀번호도, 광고 메일도 없어요.',
      invalid: 'name@example.com 형식으로 입력해 주세요.',
    },
    sendCode: '인증번호 받기',
    codeSent: '{{email}} 주소로 인증번호를 보냈어요.',
    code: {
      label: '인증번호',
      hint: '{{validityMin}}분 동안 쓸 수 있어요. 메일이 안 보이면 스팸함을 확인해 주세요.',
      invalid: '메일에 적힌 숫자 {{digitCount}}자리를 입력해 주세요.',
    },
    signOut: {
      label: '다른 휴대폰에서 로그아웃',
      hint: '휴대폰을 잃어버렸다면 선택하세요. 그 휴대폰이 인터넷에 연결되면 거기서만 여행이 지워져요.',
    },
    confirm: '확인',
    resend: '인증번호 다시 받기',
    resent: '새 인증번호를 보냈어요',
    changeEmail: '다른 주소 쓰기',
    outcome: {
      protected: '이제 여행이 안전하게 보호돼요',
      recovered: '여행과 팩을 가져왔어요',
      created: '이 주소에 저장된 여행이 없어요. 앞으로 만드는 여행은 이 주소로 보호돼요.',
    },
    error: {
      invalid_code: '인증번호가 틀렸거나 만료됐어요. 다시 확인하거나 새로 받아 주세요.',
      rate_limited: '시도가 너무 많아요. 한 시간 뒤에 다시 해 주세요.',
      unavailable: '지금은 메일을 보낼 수 없어요. 잠시 후 다시 시도해 주세요.',
    },
  },
});
