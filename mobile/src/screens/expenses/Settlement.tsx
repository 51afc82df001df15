import { computeBalances } from '@duru/core/expenses/balances';
import { createRepaymentEdit, planTransfers, type Transfer } from '@duru/core/expenses/transfers';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { getDeviceDate } from '../../lib/device-date';
import { useEditTrip } from '../../store/trip-hooks';
import { useParticipantNames } from './use-participant-names';

interface SettlementProps {
  trip: Trip;
}

export default function Settlement({ trip }: SettlementProps) {
  const { t } = useTranslation('expenses');
  const { formatKrw } = useLocale();
  const editTrip = useEditTrip(trip.id);
  const getParticipantName = useParticipantNames(trip);
  const balances = computeBalances(trip);
  const transfers = planTransfers(balances);

  function describeBalance(balanceKrw: number) {
    const amount = formatKrw(Math.abs(balanceKrw));
    return balanceKrw === 0
      ? t('settle.even')
      : t(balanceKrw > 0 ? 'settle.getsBack' : 'settle.owes', { amount });
  }

  function renderTransfer(transfer: Transfer) {
    const parties = `${getParticipantName(transfer.fromId)} → ${getParticipantName(transfer.toId)}`;
    const recordTransfer = () =>
      editTrip(
        [createRepaymentEdit(transfer, trip.expenses, getDeviceDate(new Date()))],
        t('settle.recorded'),
      );
    return (
      <Card key={transfer.fromId + transfer.toId} testID="transfer">
        <SplitRow
          trailing={
            <Button
              isCompact
              label={t('settle.record')}
              aria-label={`${t('settle.record')}: ${parties}`}
              onPress={recordTransfer}
            />
          }>
          <Text>{parties}</Text>
          <Text variant="subtitle">{formatKrw(transfer.amountKrw)}</Text>
        </SplitRow>
      </Card>
    );
  }

  if (transfers.length === 0) {
    return <Notice tone="success" icon="checkmark-circle-outline" message={t('settle.settled')} />;
  }
  return (
    <>
      <Section title={t('settle.transfers', { count: transfers.length })}>
        {transfers.map(renderTransfer)}
      </Section>
      <Section title={t('settle.balances')}>
        {balances.map(({ participantId, balanceKrw }) => (
          <SplitRow
            key={participantId}
            trailing={
              <Text variant="strong" color={balanceKrw > 0 ? 'success' : 'heading'}>
                {describeBalance(balanceKrw)}
              </Text>
            }>
            <Text variant="lead">{getParticipantName(participantId)}</Text>
          </SplitRow>
        ))}
      </Section>
    </>
  );
}
