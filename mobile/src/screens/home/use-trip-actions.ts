import { LIMITS } from '@duru/core/limits';
import { copyTrip } from '@duru/core/trip/copy-trip';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import { createEditContext } from '../../lib/cities';
import { showErrorToast } from '../../lib/error-message';
import { useServices } from '../../lib/services';
import { useAppNavigation } from '../../navigation/routes';
import { showToast } from '../../store/toast-store';
import { useCreateTrip } from '../../store/trip-hooks';

/** Both actions apply at once, with or without a connection. */
export function useTripActions(trip: Trip) {
  const { t } = useTranslation(['home', 'common']);
  const { tripStore, tripSync } = useServices();
  const navigation = useAppNavigation();
  const createTrip = useCreateTrip();

  function duplicateTrip() {
    const copyTitle = t('copyTitle', { title: trip.title });
    const title = copyTitle.length > LIMITS.titleLength ? trip.title : copyTitle;
    const { newTrip, drafts } = copyTrip(trip, title, createEditContext());
    const tripId = createTrip(newTrip);
    if (!tripId) {
      return;
    }
    const rejection = tripStore.editTrip(tripId, drafts);
    showToast({
      message: rejection ? t(`common:rejection.${rejection.reason}`, LIMITS) : t('duplicated'),
      isError: rejection !== null,
      action: { label: t('open'), onPress: () => navigation.navigate('Trip', { tripId }) },
    });
  }

  function deleteTrip() {
    tripStore.updateStored(trip.id, () => ({ status: 'deleting' }));
    const restoreTrip = () => void tripSync.restoreTrip(trip.id).catch(showErrorToast);
    showToast({ message: t('deleted'), action: { label: t('common:undo'), onPress: restoreTrip } });
  }

  return { duplicateTrip, deleteTrip };
}
