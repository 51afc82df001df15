import { acceptInvite, getInvite } from '@duru/core/api/sharing';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/api-error';
import { useApiMutation, useApiQuery } from '../../api/queries';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import { useServices } from '../../lib/services';
import { useAppNavigation } from '../../navigation/routes';
import NicknameForm from '../share/NicknameForm';
import InviteCard from './InviteCard';

interface InviteConfirmationProps {
  token: string;
  onChangeCode: () => void;
}

export default function InviteConfirmation({ token, onChangeCode }: InviteConfirmationProps) {
  const { t } = useTranslation(['share', 'common']);
  const { tripSync } = useServices();
  const navigation = useAppNavigation();
  const params = { token };
  const query = useApiQuery(getInvite, { params });
  const acceptance = useApiMutation(acceptInvite, {
    onSuccess: ({ trip }) => tripSync.syncTrip(trip.id, trip.version),
  });
  const joinTrip = (body: { nickname?: string }) =>
    acceptance.mutate(
      { params, body },
      { onSuccess: ({ trip }) => navigation.replace('Trip', { tripId: trip.id }) },
    );

  if (hasErrorCode(query.error, 'link_revoked', 'not_found')) {
    const isRevoked = query.error.code === 'link_revoked';
    return (
      <EmptyState
        icon="unlink-outline"
        title={isRevoked ? t('common:error.link_revoked') : t('join.notFound')}
        message={t('join.askAgain')}
        action={{ label: t('join.changeCode'), onPress: onChangeCode }}
      />
    );
  }
  return (
    <QueryView query={query}>
      {({ invite }) => (
        <>
          <InviteCard invite={invite} />
          {invite.isMember && !acceptance.error ? (
            <Button
              label={t('join.open')}
              isLoading={acceptance.isPending}
              onPress={() => joinTrip({})}
            />
          ) : (
            <NicknameForm
              initialNickname={null}
              submitLabel={t('join.confirm')}
              mutation={acceptance}
              onSubmit={joinTrip}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
