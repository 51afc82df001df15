import { PACK_ESTIMATE_QUOTAS, type PackKind } from '@duru/core/api/packs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';

const PACK_CONTENTS = {
  self: [
    { name: 'estimates', icon: 'calculator-outline' },
    { name: 'routes', icon: 'map-outline' },
    { name: 'timing', icon: 'alarm-outline' },
    { name: 'passes', icon: 'train-outline' },
    { name: 'tickets', icon: 'ticket-outline' },
    { name: 'guidebook', icon: 'book-outline' },
  ],
  ai: [
    { name: 'everything', icon: 'checkmark-done-outline' },
    { name: 'unlimitedEstimates', icon: 'infinite-outline' },
    { name: 'assistant', icon: 'chatbubbles-outline' },
    { name: 'scheduling', icon: 'sparkles-outline' },
  ],
} as const;

interface PackOfferProps {
  kind: PackKind;
  /** The buy button, where the build can sell. */
  children: ReactNode;
}

export default function PackOffer({ kind, children }: PackOfferProps) {
  const { t } = useTranslation(['packs', 'common']);
  return (
    <Card>
      <Column gap="lg">
        <Column gap="xs">
          <Text variant="title" role="heading">
            {t(`common:packName.${kind}`)}
          </Text>
          <Text>{t(`tagline.${kind}`)}</Text>
        </Column>
        <Column gap="sm">
          {PACK_CONTENTS[kind].map(({ name, icon }) => (
            <Row key={name} gap="md">
              <Icon name={icon} />
              <Text variant="lead" color="heading" grows>
                {t(`content.${name}`, { estimateCount: PACK_ESTIMATE_QUOTAS.self })}
              </Text>
            </Row>
          ))}
        </Column>
        {children}
      </Column>
    </Card>
  );
}
