import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    searchCities: 'Search cities',
    noMatch: 'Nothing by that name',
    noMatchHint: 'Try its English or Korean name, or fewer letters.',
  },
  ko: {
    searchCities: '도시 검색 (초성도 돼요)',
    noMatch: '검색 결과가 없어요',
    noMatchHint: '한글이나 영어 이름, 초성으로 찾아보세요.',
  },
});
