import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import CreditRow from './CreditRow';
import { CREDIT_GROUPS, CREDITS } from './credits';

const STATEMENTS = ['prices', 'modelWritten', 'planner'] as const;

export default function AboutScreen() {
  const { t } = useTranslation('me');
  return (
    <Screen title={t('about.title')}>
      {STATEMENTS.map(statement => (
        <Card key={statement}>
          <Text variant="heading" role="heading">
            {t(`about.${statement}.title`)}
          </Text>
          <Text>{t(`about.${statement}.text`)}</Text>
        </Card>
      ))}
      {CREDIT_GROUPS.map(group => (
        <Section key={group} title={t(`about.credits.${group}`)}>
          {CREDITS[group].map(credit => (
            <CreditRow key={credit.name} {...credit} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
