import { createPaymentEdits, pricePurchase, type Purchase } from '@duru/core/budget/purchases';
import { getElement } from '@duru/core/collections';
import type { Trip } from '@duru/core/trip/trip';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { useRates } from '../../api/use-rates';
import ActionRow from '../../components/ActionRow';
import Icon from '../../components/Icon';
import MoneySheet from '../../components/MoneySheet';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useEditTrip } from '../../store/trip-hooks';

const ICONS = {
  flights: 'airplane-outline',
  lodging: 'bed-outline',
  legs: 'ticket-outline',
} as const;

interface PurchaseRowProps {
  trip: Trip;
  purchase: Purchase;
  disabled: boolean;
}

export default function PurchaseRow({ trip, purchase, disabled }: PurchaseRowProps) {
  const { t } = useTranslation('budget');
  const { formatKrw } = useLocale();
  const { rates } = useRates();
  const editTrip = useEditTrip(trip.id);
  const option = getElement(purchase.options, 0);
  const [isEditing, setIsEditing] = useRecyclingState(false, [option.sourceKey]);
  const { typicalKrw, priceKrw, isPaid } = pricePurchase(purchase, trip.bookings);
  const title = purchase.kind === 'flights' ? t('paid.roundTrip') : option.title;
  const prices = { price: formatKrw(priceKrw), typical: formatKrw(typicalKrw) };
  return (
    <>
      <ActionRow
        icon={ICONS[purchase.kind]}
        title={title}
        subtitle={t(isPaid ? 'paid.price' : 'paid.typical', prices)}
        trailing={
          isPaid ? (
            <Icon name="checkmark-circle" color="success" />
          ) : (
            <Icon name="create-outline" color="secondary" />
          )
        }
        disabled={disabled}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <MoneySheet
          title={title}
          label={t('paid.label')}
          initialKrw={isPaid ? priceKrw : null}
          onSave={money =>
            editTrip(createPaymentEdits(purchase, money, trip.bookings, rates), t('paid.saved'))
          }
          onClose={() => setIsEditing(false)}>
          <Text variant="caption">{t('paid.hint')}</Text>
        </MoneySheet>
      )}
    </>
  );
}
