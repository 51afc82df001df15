import type { Ticket } from '@duru/core/catalogue/ticket';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface TicketRowProps {
  ticket: Ticket;
  count?: number;
  /** How to use the ticket on this trip. */
  instruction?: string;
}

export default function TicketRow({ ticket, count = 1, instruction }: TicketRowProps) {
  const { t } = useTranslation('transit', { keyPrefix: 'tickets' });
  const { formatMoney, getName, language } = useLocale();
  const { kind, price, currency, validity, rides } = ticket;
  const note = language === 'ko' ? ticket.noteKo : ticket.note;
  const facts = [
    kind === 'bundle' && rides ? t('rides', { count: rides }) : t(`kind.${kind}`),
    validity && t(`validity.${validity.unit}`, { count: validity.count }),
    t(ticket.isChecked ? 'checked' : 'unchecked', { year: ticket.priceYear }),
  ];
  return (
    <Column gap="xs">
      <Row style={styles.header}>
        <Text variant="strong" grows>
          {count > 1 ? `${getName(ticket)} × ${count}` : getName(ticket)}
        </Text>
        <Text variant="strong" color={price === 0 ? 'success' : 'heading'}>
          {price === 0 ? t('free') : formatMoney({ amount: price * count, currency })}
        </Text>
      </Row>
      {instruction ? <Text color="accent">{instruction}</Text> : null}
      {note ? <Text>{note}</Text> : null}
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
});
