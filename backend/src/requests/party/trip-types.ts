import type { TripType } from '@duru/core/trip/trip';

import { regex, type PatternTable } from '../text/patterns';
import { CHILD_EN, CHILD_KO, PARENTS, RELATIVE, FRIEND } from './companions';

export const TRIP_TYPES: PatternTable<TripType> = [
  [
    'honeymoon',
    regex`(?:honey|mini) ?moon|newly ?wed|(?:just|just got|getting) married|after (?:our|the) wedding
      |신혼|신행|예랑|예신|예비 ?(?:부부|신[랑부])|결혼 ?(?:하는|예정|앞)|허니문|결혼식 ?(?:끝|마치|올리|후|직후)`,
  ],
  [
    'family',
    regex`\bfamil(?:y|ies)|\b${CHILD_EN}|${CHILD_KO}|${PARENTS}|${RELATIVE}|\bgenerations|\bsiblings|\bsisters
      |\b(?:\d|1[0-7])[ -](?:years?|yrs?)[ -]olds?|가족|식구|효도|모녀|부녀|자매|남매|형제|환갑|칠순|팔순|조카|손[주자녀]|[3삼]대[가 ]|\b(?:niece|nephew|aunt|uncle|cousin|grandkid)`,
  ],
  ['backpack', /back ?pack|배낭|베낭|백패[킹커]/],
  [
    'friends',
    regex`${FRIEND}|우정|\b(?:girls|guys|boys|lads)'? (?:trip|weekend|getaway|holiday)|\bbachelor|\b(?:stag|hen) (?:do|party)`,
  ],
];
