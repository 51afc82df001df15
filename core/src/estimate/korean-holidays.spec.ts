import { expect, it } from 'vitest';

import { listDates } from '../time/dates';
import { findKoreanHoliday } from './korean-holidays';

function listSubstituteDates(year: number): string[] {
  return listDates(`${year}-01-01`, 365).filter(date => findKoreanHoliday(date)?.isSubstitute);
}

it('gives Chuseok three days', () => {
  const names = listDates('2027-09-13', 5).map(date => findKoreanHoliday(date)?.name);

  expect(names).toEqual([undefined, 'Chuseok', 'Chuseok', 'Chuseok', undefined]);
});

it('lists the substitute holidays of 2025, when two holidays fell on 5 May', () => {
  expect(listSubstituteDates(2025)).toEqual(['2025-03-03', '2025-05-06', '2025-10-08']);
});

it('substitutes the Sunday of Seollal but not its Saturday', () => {
  expect(listSubstituteDates(2027).filter(date => date < '2027-03')).toEqual(['2027-02-09']);
});

it('does not substitute Memorial Day', () => {
  expect(findKoreanHoliday('2027-06-07')).toBeUndefined();
});

it('keeps the solar holidays after the lunar tables end', () => {
  expect(findKoreanHoliday('2080-03-01')?.nameKo).toBe('삼일절');
});
