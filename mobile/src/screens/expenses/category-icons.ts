import type { ExpenseCategory } from '@duru/core/trip/expense';

import type { IconName } from '../../components/Icon';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  food: 'restaurant-outline',
  transport: 'train-outline',
  lodging: 'bed-outline',
  activity: 'ticket-outline',
  shopping: 'bag-outline',
  other: 'receipt-outline',
  repayment: 'swap-horizontal-outline',
};
