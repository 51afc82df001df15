import type { Decision, Proposal } from '@duru/core/api/assistant';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { spacing } from '../../theme/tokens';
import ProposalChanges from './ProposalChanges';
import { useProposalDecision } from './use-proposal-decision';

interface ProposalCardProps {
  tripId: string;
  exchangeId: string;
  proposal: Proposal;
  decision: Decision | null;
}

export default function ProposalCard({
  tripId,
  exchangeId,
  proposal,
  decision,
}: ProposalCardProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { language } = useLocale();
  const { mutate, isPending, variables } = useProposalDecision(
    tripId,
    exchangeId,
    proposal,
    decision,
  );
  const isAccepted = decision?.status === 'accepted';
  const skippedNames = [
    ...(decision?.isRouteSkipped ? [t('route')] : []),
    ...new Set(decision?.skippedItems.map(item => getItemTitle(item, language))),
  ];

  const renderButton = (status: Decision['status'], label: string) => (
    <Button
      label={label}
      variant={status === 'accepted' && !decision ? 'primary' : 'secondary'}
      isCompact
      isLoading={isPending && variables === status}
      disabled={isPending}
      style={styles.button}
      onPress={() => mutate(status)}
    />
  );

  return (
    <Card testID="proposal" style={styles.card}>
      <Row gap="sm">
        <Icon name="sparkles" size={16} color="accent" />
        <Text variant="heading" grows>
          {t('proposal')}
        </Text>
        {decision && (
          <Badge label={t(`status.${decision.status}`)} tone={isAccepted ? 'success' : 'neutral'} />
        )}
      </Row>
      <ProposalChanges proposal={proposal} />
      {skippedNames.length > 0 && (
        <Notice tone="warning" message={t('skipped', { names: skippedNames.join(', ') })} />
      )}
      <Row gap="sm" wraps>
        {!decision && renderButton('rejected', t('reject'))}
        {isAccepted
          ? renderButton('undone', t('common:undo'))
          : renderButton('accepted', t(decision ? 'acceptAgain' : 'accept'))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  button: { flexGrow: 1 },
});
