import { conditionsSchema } from '@duru/core/requests/conditions';
import { AREAS } from '@duru/core/requests/areas';
import { REGIONS } from '@duru/core/requests/regions';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { loadCatalogue } from '../catalogue/load-catalogue';
import { parseRequestText } from './parse-request';
import { Gazetteer } from './places/gazetteer';

const catalogue = loadCatalogue();
const gazetteer = new Gazetteer(catalogue.tables);

function parseText(text, today = '2027-01-08') {
  return parseRequestText(text, { gazetteer, today, rates: { EUR: 1600, USD: 1400 } });
}

describe('places', () => {
  it.each([
    ['UK, Holland and the Czech Republic', ['GB', 'NL', 'CZ']],
    ['프스이 10박', ['FR', 'CH', 'IT']],
    ['스포 2주', ['ES', 'PT']],
    ['🇨🇭🇮🇹', ['CH', 'IT']],
    ['portgual and spian', ['PT', 'ES']],
    ['오스트리야랑 채코', ['AT', 'CZ']],
    ['독일'.normalize('NFD'), ['DE']],
    ['Swiss Alps', ['CH']],
    ['Italian restaurants in London', ['GB']],
  ])('reads the countries in %s', (text, expected) => {
    expect(parseText(text).countries).toEqual(expected);
  });

  it.each([
    ['프라하빈부다페스트', ['prague', 'vienna', 'budapest']],
    ['Nice and Cannes', ['nice', 'cannes']],
    ['Paris, Tours and Bordeaux', ['paris', 'tours', 'bordeaux']],
    ['쾰른 본 3박', ['cologne', 'bonn']],
    ['옥토버페스트 5박', ['munich']],
  ])('reads the cities in %s', (text, expected) => {
    expect(parseText(text).cities).toEqual(expected);
  });

  it.each([
    'a nice trip to France with wine tours',
    'split 10 days between Croatia and Italy',
    'theme parks and historic sites',
    'a food tour in May',
    'TV에서 본 독일',
    '그리스 코스 추천',
    '빈 시간 없이 로맨틱하게',
    '비즈니스석, 주방 딸린 숙소',
    'nothing gaudy, we are easily fussed',
  ])('finds no city in %s', text => {
    expect(parseText(text).cities).toEqual([]);
  });

  it('does not read 부부 before a country as a misspelt 북부', () => {
    expect(parseText('부부 이탈리아 9박')).toMatchObject({ areas: [], travellers: 2 });
  });

  it('finds every catalogue city by its English name, or its country where they share it', () => {
    const missedCities = catalogue.tables.cities.filter(
      city => parseText(`3 nights in ${city.name}`).countries.join() !== city.country,
    );

    expect(missedCities.map(city => city.id)).toEqual([]);
  });

  it("makes a region's countries optional, except those named or excluded", () => {
    expect(parseText('Benelux including Bruges, no Luxembourg')).toMatchObject({
      region: 'Benelux',
      countries: ['BE', 'NL'],
      optionalCountries: ['NL'],
    });
  });

  it.each([
    ['바르샤 축구 직관 겸 스페인 9일', ['ES']],
    ['이탈리아 로마 포함 10일', ['IT']],
    ['프랑스 파리 5박', []],
    ['Paris, France', []],
  ])('reads the countries that %s asks for in their own right', (text, expected) => {
    expect(parseText(text).namedCountries).toEqual(expected);
  });

  it.each([
    ['유럽 한달 런던 인', true],
    ['유럽 2주 파리 포함', true],
    ['유럽 여행 파리 5박', false],
  ])('reads whether %s spans Europe', (text, expected) => {
    expect(parseText(text).spansEurope).toBe(expected);
  });

  it('defines regions and areas only with places in the catalogue', () => {
    const unknownIds = [
      ...REGIONS.flatMap(region => region.countries.filter(code => !catalogue.findCountry(code))),
      ...AREAS.flatMap(area =>
        area.cityIds.filter(id => catalogue.findCity(id)?.country !== area.country),
      ),
    ];

    expect(unknownIds).toEqual([]);
  });

  it.each([
    ['Italy without Rome or Venice', ['rome', 'venice']],
    ['Italy, no Milan, Rome is a must', ['milan']],
    ['서유럽 파리 런던 빼고', ['paris', 'london']],
    ['로마 피렌체 밀라노는 빼고', ['milan']],
    ['나폴리는 치안 때문에 제외하고 이탈리아', ['naples']],
    ['never been to Paris', []],
    ['파리 빼지 말고', []],
  ])('reads the exclusions in %s', (text, expected) => {
    expect(parseText(text).excludeCities).toEqual(expected);
  });

  it.each([
    '파리인로마아웃',
    'out of Rome, fly into Paris',
    'Paris to Rome',
    '파리에서 로마까지',
    '파리 니스 로마 순서로',
    '로마는 마지막에, 파리 먼저',
  ])('reads the first and last city in %s', text => {
    expect(parseText(text)).toMatchObject({ firstCity: 'paris', lastCity: 'rome' });
  });
});

describe('time', () => {
  it.each([
    ['10 days', 9],
    ['2 weeks', 14],
    ['９박 １１일', 9],
    ['10-12 days', 10],
    ['열흘', 9],
    ['일주일 반', 10],
    ['파리 4박 로마 3박', 7],
    ['3 nights in London, 4 in Paris', 7],
    ['런던 파리 4박씩', 8],
    ['Italy 10 nights, 3 nights in Rome', 10],
    ['이탈리아 5월 10일', 9],
    ['5월 10일 출발 이탈리아 9일', 8],
    ['24개월 아기랑 파리', null],
  ])('reads the nights in %s', (text, expected) => {
    expect(parseText(text).nights).toBe(expected);
  });

  it.each([
    ['Dec 27 - Jan 4', '2027-12-27', 8],
    ['20-28 June', '2027-06-20', 8],
    ['5월 14일부터 23일까지', '2027-05-14', 9],
    ['14/6 - 24/6', '2027-06-14', 10],
    ['January 2', '2028-01-02', null],
    ['다음주 금요일', '2027-01-15', null],
    ['Feb 30', null, null],
  ])('reads the dates in %s', (text, startDate, nights) => {
    expect(parseText(text)).toMatchObject({ startDate, nights });
  });

  it.each([
    ['추석', '2027-01-08', 9],
    ['추석', '2027-11-01', 10],
    ['설 연휴', '2027-01-08', 2],
    ['내년 설날', '2027-01-08', 1],
    ['Easter', '2027-06-01', 4],
    ['next month', '2027-12-20', 1],
    ['I may go in October', '2027-01-08', 10],
    ['8월 말고 9월', '2027-01-08', 9],
  ])('reads the month of %s as of %s', (text, today, expected) => {
    expect(parseText(text, today).month).toBe(expected);
  });
});

describe('party and budget', () => {
  it.each([
    ['신행', 'honeymoon', 2],
    ['family of 4 June 10 days', 'family', 4],
    ['family of 5 to Spain', 'family', 5],
    ['성인2 소아1', 'family', 3],
    ['with my wife and two kids', 'family', 4],
    ['친구 3명이랑', 'friends', 4],
    ['친구 셋이서', 'friends', 3],
    ['60대 부모님과', 'family', null],
    ['아이 없이 부부만', null, 2],
    ['여자친구랑', null, 2],
    ['친구 커플이랑', 'friends', 4],
    ['1인당 300만원', null, null],
  ])('reads the party in %s', (text, tripType, travellers) => {
    expect(parseText(text)).toMatchObject({ tripType, travellers });
  });

  it.each([
    ['1천5백만원', 15_000_000],
    ['예산 700', 7_000_000],
    ['예산 천이백', 12_000_000],
    ['예산 천천히 정할게요', null],
    ['1인당 400만원 3명', 12_000_000],
    ['€1,800 each, 2 people', 5_760_000],
    ['5k dollars', 7_000_000],
    ['하루 20만원 5박', 1_200_000],
    ['숙소는 1박 20만원', null],
  ])("reads the party's budget in %s", (text, expected) => {
    expect(parseText(text).budgetKrw).toBe(expected);
  });

  it('leaves out a refused interest', () => {
    expect(parseText('wine and hiking, no museums').interests).toEqual(['wine', 'hiking']);
  });
});

describe('implied conditions', () => {
  it('adds the city of an event to the named cities', () => {
    expect(parseText('Oktoberfest then Prague').cities).toEqual(['munich', 'prague']);
  });

  it.each(['로마 4박 콜로세움은 빼고', '로마 4박 바티칸은 빼고'])(
    'keeps a city whose sight is refused in %s',
    text => {
      expect(parseText(text)).toMatchObject({ cities: ['rome'], excludeCities: [] });
    },
  );

  it.each(['이탈리아 남부 빼고 12일', '이탈리아 12일 남부는 제외', 'Italy but not the south'])(
    'keeps the rest of the country in %s',
    text => {
      expect(parseText(text)).toMatchObject({
        countries: ['IT'],
        excludeCities: expect.arrayContaining(['naples']),
      });
    },
  );

  it('reads 1인 before an amount as a rate and not as the party', () => {
    expect(parseText('스페인 3명 예산 1인 350')).toMatchObject({
      travellers: 3,
      budgetKrw: 10_500_000,
    });
  });

  it.each([
    ['스페인 9월 둘째주', '2027-09-06'],
    ['스페인 9월 첫 주', '2027-09-01'],
    ['Spain, last week of May', '2027-05-24'],
    ['스페인 내년 3월 2주차', '2028-03-06'],
  ])('starts %s on the first day of that week', (text, startDate) => {
    expect(parseText(text)).toMatchObject({ startDate, nights: null });
  });
});

describe('scope', () => {
  it.each(['10 days in Narnia', '나니아 10일'])('refuses the unknown destination of %s', text => {
    expect(parseText(text).outOfScope).toBe(true);
  });

  it.each(['10 days in October', '2 weeks in total', '추석 9일', '힐링 여행 7박', '셋이서 열흘'])(
    'finds no unknown destination in %s',
    text => {
      expect(parseText(text).outOfScope).toBe(false);
    },
  );

  it.each(['다낭 4박 5일', 'Peru for three weeks', 'roast turkey recipe', '파리 날씨', 'hello'])(
    'refuses %s',
    text => {
      expect(parseText(text).outOfScope).toBe(true);
    },
  );

  it.each([
    '유럽',
    '2 weeks honeymoon',
    '인천 출발 10일',
    'want to go for a week',
    'Spain and Morocco',
  ])('accepts %s', text => {
    expect(parseText(text).outOfScope).toBe(false);
  });
});

it('returns valid conditions for any mix of request fragments', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'파리 빼고 박 일 월 년 명 만원 억 추석 June nights to for € / - ~ .'.split(' '),
      ' ',
    ),
    fc.nat(40).map(String),
    fc.nat().map(String),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 12 }), fragments => {
      expect(conditionsSchema.safeParse(parseText(fragments.join(''))).error).toBeUndefined();
    }),
    { numRuns: 1000, seed: 1 },
  );
});
