import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { getLinkSubject, type LinkTarget } from './link-queries';

const ICONS = {
  invite: 'person-add-outline',
  itinerary: 'map-outline',
  estimate: 'receipt-outline',
} as const;

interface LinkCardProps {
  target: LinkTarget;
  children: ReactNode;
}

export default function LinkCard({ target, children }: LinkCardProps) {
  const { t } = useTranslation('share');
  const subject = getLinkSubject(target);
  return (
    <Card testID={`link-${subject}`}>
      <Row>
        <Icon name={ICONS[subject]} />
        <Text variant="heading" grows>
          {t(`link.${subject}.title`)}
        </Text>
      </Row>
      <Text>{t(`link.${subject}.summary`)}</Text>
      {children}
    </Card>
  );
}
