import { RECOVERY_CODE } from '@duru/core/api/recovery';
import type { Language } from '@duru/core/language';

import type { Mail } from '../mail/mailer';

const MESSAGES = {
  en: {
    subject: 'Your Duru code',
    instruction: 'Enter this code in Duru to protect your trips or bring them to your phone.',
    validity: `It works once, for ${RECOVERY_CODE.validityMin} minutes. Never give it to anyone.`,
    disclaimer: "If you didn't ask for it, you can ignore this message.",
  },
  ko: {
    subject: '두루 인증번호',
    instruction: '여행을 보호하거나 휴대폰으로 가져오려면 두루 앱에 이 인증번호를 입력해 주세요.',
    validity: `${RECOVERY_CODE.validityMin}분 동안 한 번만 쓸 수 있어요. 다른 사람에게 알려 주지 마세요.`,
    disclaimer: '요청한 적이 없다면 이 메일은 무시해도 괜찮아요.',
  },
};

export function createCodeMail(email: string, code: string, language: Language): Mail {
  const { subject, instruction, validity, disclaimer } = MESSAGES[language];
  return {
    to: email,
    subject: `${subject}: ${code}`,
    text: [instruction, code, validity, disclaimer].join('\n\n'),
  };
}
