import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useAccountId } from '../../store/session-hooks';
import { getLinkSubject, useShareLink, type LinkTarget } from './link-queries';

interface ShareLinkButtonProps {
  trip: Trip;
  target: LinkTarget;
}

/** Shown only to the trip's owner. */
export default function ShareLinkButton({ trip, target }: ShareLinkButtonProps) {
  const { t } = useTranslation('share');
  const { mutate: shareLink, isPending } = useShareLink(trip);
  if (useAccountId() !== trip.ownerId) {
    return null;
  }
  return (
    <Button
      isCompact
      variant={target.kind === 'edit' ? 'primary' : 'secondary'}
      icon="share-outline"
      label={t(`link.${getLinkSubject(target)}.create`)}
      isLoading={isPending}
      onPress={() => shareLink(target)}
    />
  );
}
