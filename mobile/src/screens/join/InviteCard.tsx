import type { Invite } from '@duru/core/api/sharing';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import RouteThumbnail from '../../components/map/RouteThumbnail';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useTripDatesLabel } from '../trip/use-trip-dates-label';

const THUMBNAIL_HEIGHT = 160;

interface InviteCardProps {
  invite: Invite;
}

export default function InviteCard({ invite }: InviteCardProps) {
  const { t } = useTranslation('share');
  const { getCityName } = useLocale();
  const datesLabel = useTripDatesLabel(invite);
  const name = invite.ownerNickname;
  const invitation = name ? t('join.invitedBy', { name }) : t('join.invited');
  return (
    <>
      <Text variant="lead">{invite.isMember ? t('join.alreadyMember') : invitation}</Text>
      <Card>
        <RouteThumbnail stops={invite.stops} height={THUMBNAIL_HEIGHT} />
        <Text variant="subtitle">{invite.title}</Text>
        <Text variant="strong">{datesLabel}</Text>
        <Text>{invite.stops.map(stop => getCityName(stop.cityId)).join(' → ')}</Text>
      </Card>
    </>
  );
}
