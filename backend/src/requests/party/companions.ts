import { regex } from '../text/patterns';

export const CHILD_EN =
  /(?:kid|toddler|infant|teen|teenager|son|daughter)s?\b|child(?:ren)?\b|bab(?:y|ies)\b/;
export const CHILD_KO = regex`아이(?![스디폰템돌])들?|(?<![가-힣])(?:애(?:들|기)?(?![가-힣](?<![랑와과하데]))|딸(?![기린]))
  |아기|아들|자녀|어린이(?!날)|아동|유아|소아|청소년|[초중고]딩|초등학?생|중학생|고등학생`;
export const ADULT_KO = /성인|어른|대인/;
export const PARTNER = regex`\b(?:wife|husband|hubby|missus|other half|spouse|partner|[gb]f|(?:girl|boy)friend|fiancee?)\b
  |남편|아내|와이프|신랑|배우자|[여남]자 ?친구|[여남]친|애인|연인|짝꿍|오빠|여보|집사람`;
/** `결혼 _` is `결혼 5주년` once its number has been read. */
export const COUPLE =
  /\bcouple\b(?! of)|\bcouple'?s\b|\banniversary|\bbabymoon|커플|부부|모녀|모자 ?여행|부자 ?여행|부녀|결혼 ?(?:_|기념)/;
export const PARENTS = /\b(?:grand)?parents\b|\bin-laws\b|부모|엄빠|어르신/;
export const RELATIVE = regex`\b(?:m[ou]m|mother|dad|father|sister|brother|aunt|uncle|cousin|grand(?:ma|pa|mother|father))\b
  |엄마|어머[니님]|아빠|아버[지님]|할머니|언니|누나|이모|고모|삼촌|사촌|동생|장모님|(?<![가-힣])형(?=이랑|과|하고)`;
export const FRIEND = regex`\b(?:friends?|mates?|budd(?:y|ies)|pals|besties?|(?:class|room|flat|team)mates|colleagues|coworkers)\b
  |(?<![여남]자 ?)친구|동기|동창|동료|절친|베프|룸메|선배|후배|지인|동호회`;
