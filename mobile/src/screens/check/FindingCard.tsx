import type { Finding } from '@duru/core/checks/finding';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import type { IconName } from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import type { Tone } from '../../theme/tokens';
import type { FindingDescription } from './use-describe-finding';

const BADGES: Record<Finding['kind'], { icon: IconName; tone: Tone }> = {
  noDates: { icon: 'calendar-outline', tone: 'accent' },
  missingBed: { icon: 'bed-outline', tone: 'warning' },
  missingTicket: { icon: 'ticket-outline', tone: 'warning' },
  overlap: { icon: 'copy-outline', tone: 'warning' },
  tightConnection: { icon: 'time-outline', tone: 'warning' },
  closedPlace: { icon: 'lock-closed-outline', tone: 'warning' },
  holiday: { icon: 'flag-outline', tone: 'accent' },
  outsideTrip: { icon: 'calendar-outline', tone: 'warning' },
  needsReview: { icon: 'git-branch-outline', tone: 'warning' },
  cancellationDeadline: { icon: 'hourglass-outline', tone: 'accent' },
  schengenLimit: { icon: 'id-card-outline', tone: 'warning' },
  ukEta: { icon: 'id-card-outline', tone: 'warning' },
};

interface FindingCardProps extends FindingDescription {
  kind: Finding['kind'];
}

export default function FindingCard({ kind, title, detail, fix }: FindingCardProps) {
  const { t } = useTranslation('check');
  return (
    <Card testID={`finding-${kind}`}>
      <Row>
        <Badge label={t(`kind.${kind}`)} {...BADGES[kind]} />
      </Row>
      <Row wraps style={styles.body}>
        <Column gap="none" style={styles.text}>
          <Text variant="heading">{title}</Text>
          <Text>{detail}</Text>
        </Column>
        <Button variant="secondary" isCompact aria-label={`${fix.label}: ${title}`} {...fix} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});
