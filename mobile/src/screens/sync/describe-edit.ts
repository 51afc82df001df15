import type { Edit } from '@duru/core/edits/edit';
import type { Money } from '@duru/core/money/money';
import i18next from 'i18next';

import type { Locale } from '../../i18n/use-locale';

/** The fields that a user types, in the order that they are shown. */
const TEXT_FIELDS = ['name', 'startTime', 'confirmationCode', 'address', 'note'] as const;

type TextFields = Partial<
  Record<'title' | 'titleKo' | (typeof TEXT_FIELDS)[number], string | null> & {
    price: Money | null;
    priceKrw: number | null;
  }
>;

function listTexts(edit: Edit, targetTitle: string | undefined, locale: Locale) {
  if (edit.type === 'setStartDate') {
    return [locale.formatDateWithYear(edit.startDate)];
  }
  if (edit.type === 'changeRoute') {
    const cityIds = edit.steps.flatMap(step => (step.type === 'addStop' ? step.stop.cityId : []));
    return [i18next.t('trip:panel.route'), ...cityIds.map(locale.getCityName)];
  }
  // Any other edit has at most one object: the entity that it adds, or its changes.
  const fields = (Object.values(edit).find(value => value instanceof Object) ?? {}) as TextFields;
  const title = (locale.language === 'ko' && fields.titleKo) || fields.title;
  const price = fields.price ?? { amount: fields.priceKrw ?? 0, currency: 'KRW' };
  return [
    targetTitle,
    title,
    price.amount > 0 && locale.formatMoney(price),
    ...TEXT_FIELDS.map(name => fields[name]),
  ];
}

/** One line with all the text that the edit's author typed, so that it can be entered again. */
export function describeEdit(edit: Edit, targetTitle: string | undefined, locale: Locale): string {
  const action = (['add', 'move', 'remove'] as const).find(prefix => edit.type.startsWith(prefix));
  const text = listTexts(edit, targetTitle, locale).filter(Boolean).join(' · ');
  return i18next.t(`sync:edit.${action ?? 'change'}`, {
    text: text || i18next.t('sync:edit.unnamed'),
  });
}
