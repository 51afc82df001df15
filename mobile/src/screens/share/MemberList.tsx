import { removeMember } from '@duru/core/api/sharing';
import type { Member, Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api/queries';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import Section from '../../components/Section';
import { showErrorToast } from '../../lib/error-message';
import { useServices } from '../../lib/services';
import { useAccountId } from '../../store/session-hooks';
import { useRefreshLinks } from './link-queries';
import MemberRow from './MemberRow';
import NicknameSheet from './NicknameSheet';

interface MemberListProps {
  trip: Trip;
}

export default function MemberList({ trip }: MemberListProps) {
  const { t } = useTranslation('share');
  const { tripSync } = useServices();
  const accountId = useAccountId();
  const refreshLinks = useRefreshLinks();
  const [memberToRename, setMemberToRename] = useState<Member>();
  const [memberToRemove, setMemberToRemove] = useState<Member>();
  const removal = useApiMutation(removeMember, {
    onSuccess: () => Promise.all([tripSync.syncTrip(trip.id), refreshLinks()]),
    onError: showErrorToast,
    onSettled: () => setMemberToRemove(undefined),
  });

  function getMemberName(member: Member): string {
    const number = trip.members.findIndex(other => other.accountId === member.accountId);
    return member.nickname ?? t(`members.unnamed.${member.role}`, { number });
  }

  function renderAction(member: Member) {
    if (member.accountId === accountId) {
      return (
        <IconButton
          icon="create-outline"
          label={t('nickname.edit')}
          onPress={() => setMemberToRename(member)}
        />
      );
    }
    return (
      trip.ownerId === accountId && (
        <IconButton
          icon="person-remove-outline"
          label={t('members.removeNamed', { name: getMemberName(member) })}
          onPress={() => setMemberToRemove({ ...member, nickname: getMemberName(member) })}
        />
      )
    );
  }

  return (
    <Section title={t('members.title')}>
      <Card>
        {trip.members.map(member => (
          <MemberRow
            key={member.accountId}
            member={member}
            name={getMemberName(member)}
            isSelf={member.accountId === accountId}
            action={renderAction(member)}
          />
        ))}
      </Card>
      {memberToRename && (
        <NicknameSheet member={memberToRename} onClose={() => setMemberToRename(undefined)} />
      )}
      {memberToRemove && (
        <ConfirmSheet
          title={t('members.removeNamed', { name: memberToRemove.nickname })}
          message={t('members.removeMessage')}
          confirmLabel={t('members.remove')}
          isLoading={removal.isPending}
          onConfirm={() =>
            removal.mutate({ params: { id: trip.id, accountId: memberToRemove.accountId } })
          }
          onCancel={() => setMemberToRemove(undefined)}
        />
      )}
    </Section>
  );
}
