import type { EditDraft } from '@duru/core/edits/edit';
import { getEstimateAllowance } from '@duru/core/estimate/allowance';
import { suggestStartDate } from '@duru/core/estimate/departure-dates';
import type { Estimate } from '@duru/core/estimate/estimate';
import { createId } from '@duru/core/ids';
import { LIMITS } from '@duru/core/limits';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import { countNights } from '@duru/core/trip/stop';
import type { Trip } from '@duru/core/trip/trip';
import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/account-queries';
import { hasErrorCode } from '../../api/api-error';
import Button from '../../components/Button';
import DateTimeField from '../../components/DateTimeField';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import { getErrorMessage } from '../../lib/error-message';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useConfirmedEdits } from '../route/use-confirmed-edits';
import { useCreateEstimate } from './estimate-queries';
import FewestDaysOff from './FewestDaysOff';

interface EstimateFormProps {
  trip: Trip;
  previousEstimate: Estimate | null;
  onClose: () => void;
}

export default function EstimateForm({ trip, previousEstimate, onClose }: EstimateFormProps) {
  const { t } = useTranslation(['estimate', 'common']);
  const navigation = useAppNavigation();
  const { month } = useRoute<ScreenProps<'Trip'>['route']>().params;
  const me = useMe().data;
  const allowance = me && getEstimateAllowance(me.account, me.packs);
  const { mutate, error, isPending } = useCreateEstimate(trip.id);
  const { requestEdits, confirmationSheet } = useConfirmedEdits(trip);
  const today = getDateInZone(new Date(), KOREA_TIME_ZONE);

  // The form stays mounted while the trip is edited, so an untouched field follows the trip.
  const [chosenStartDate, setChosenStartDate] = useState<string>();
  const [chosenTravellers, setChosenTravellers] = useState<number>();
  const startDate =
    chosenStartDate ??
    trip.startDate ??
    previousEstimate?.startDate ??
    suggestStartDate({ month, season: trip.season }, today);
  const travellers = chosenTravellers ?? trip.travellers;
  // The id changes only with the inputs, so resending after a lost answer uses nothing up.
  const request = useMemo(
    () => ({ id: createId(), startDate, travellers }),
    [startDate, travellers],
  );
  const isDateInPast = startDate < today;

  const openPacks = () => navigation.navigate('Packs', { requiredKind: 'self' });

  function sendRequest() {
    mutate(request, {
      onSuccess: onClose,
      onError: failure => hasErrorCode(failure, 'pack_required') && openPacks(),
    });
  }

  function submitForm() {
    const changesTrip = startDate !== trip.startDate || travellers !== trip.travellers;
    if (!changesTrip) {
      sendRequest();
      return;
    }
    // Editing the trip first would put the last estimate out of date, with no way to replace it.
    if (allowance?.source === 'none') {
      openPacks();
      return;
    }
    const drafts: EditDraft[] = [
      { type: 'setStartDate', startDate },
      { type: 'updateTrip', changes: { travellers } },
    ];
    requestEdits(drafts, sendRequest);
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('form.startDate')}
        hint={t('form.startDateHint')}
        error={isDateInPast ? t('common:rejection.start_date_in_past') : undefined}
        value={startDate}
        initialValue={startDate}
        minimumDate={today}
        onChange={setChosenStartDate}
      />
      <Row>
        <Text variant="strong" grows>
          {t('form.travellers')}
        </Text>
        <Stepper
          label={t('form.travellers')}
          value={travellers}
          min={1}
          max={LIMITS.travellers}
          onChange={setChosenTravellers}
        />
      </Row>
      {error && !hasErrorCode(error, 'pack_required') && (
        <Notice tone="warning" icon="alert-circle-outline" message={getErrorMessage(error)}>
          {hasErrorCode(error, 'daily_cap') && (
            <Button isCompact label={t('form.seePacks')} onPress={openPacks} />
          )}
        </Notice>
      )}
      <Button
        label={t('form.submit')}
        isLoading={isPending}
        disabled={isDateInPast}
        onPress={submitForm}
      />
      {allowance && (
        <Text variant="caption" isCentered>
          {t(`allowance.${allowance.source}`, { remaining: allowance.count })}
        </Text>
      )}
      {previousEstimate && (
        <Button variant="plain" isCompact label={t('form.cancel')} onPress={onClose} />
      )}
      <FewestDaysOff
        startDate={startDate}
        nights={countNights(trip.stops)}
        today={today}
        onSelect={setChosenStartDate}
      />
      {confirmationSheet}
    </>
  );
}
