import { getExpenseKrw, type Expense } from '@duru/core/trip/expense';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { CATEGORY_ICONS } from './category-icons';

interface ExpenseRowProps {
  expense: Expense;
  showsPayer: boolean;
  getParticipantName: (participantId: string) => string;
  onPress: () => void;
}

export default function ExpenseRow({
  expense,
  showsPayer,
  getParticipantName,
  onPress,
}: ExpenseRowProps) {
  const { t } = useTranslation('expenses');
  const { formatDateWithYear, formatKrw, formatMoney } = useLocale();
  const { title, category, price, shares } = expense;
  const payer = getParticipantName(expense.payerId);
  const sharers = shares.map(share => getParticipantName(share.participantId)).join(', ');
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Icon name={CATEGORY_ICONS[category]} size={22} />
        <Column gap="none" grows>
          <SplitRow trailing={<Text variant="heading">{formatKrw(getExpenseKrw(expense))}</Text>}>
            <Text variant="heading">{title || t(`category.${category}`)}</Text>
          </SplitRow>
          {showsPayer && (
            <Text variant="caption">
              {category === 'repayment'
                ? `${payer} → ${sharers}`
                : t('paidBy', { payer, count: shares.length })}
            </Text>
          )}
          {price.currency !== 'KRW' && (
            <Text variant="caption">
              {t('converted', {
                price: formatMoney(price),
                date: formatDateWithYear(price.rateDate),
              })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
