import { passFamilySchema, type PassAdvice, type PassPlan } from '@duru/core/api/passes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import PlanBreakdown from './PlanBreakdown';
import PlanCard from './PlanCard';

interface PlanListProps {
  advice: PassAdvice;
}

/** The recommendation, the Eurail pass for every rail day, and the best of each family. */
function listFeaturedPlans({ plans, recommended, eurail }: PassAdvice): PassPlan[] {
  const bestPlansByFamily = passFamilySchema.options.map(family =>
    plans.find(plan => plan.passes.every(pass => pass.family === family)),
  );
  const featuredIds = [recommended, eurail, ...bestPlansByFamily].map(plan => plan?.id);
  return plans.filter(plan => featuredIds.includes(plan.id));
}

export default function PlanList({ advice }: PlanListProps) {
  const { t } = useTranslation('passes');
  const [showsAllPlans, setShowsAllPlans] = useState(false);
  const [openPlanId, setOpenPlanId] = useState<string | null>(null);
  const { plans, recommended, eurail } = advice;
  const visiblePlans = showsAllPlans ? plans : listFeaturedPlans(advice);
  const openPlan = plans.find(plan => plan.id === openPlanId);

  return (
    <Section title={t('compare')}>
      {visiblePlans.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          isRecommended={plan.id === recommended?.id}
          coversAllRailDays={plan.id === eurail?.id}
          onPress={() => setOpenPlanId(plan.id)}
        />
      ))}
      {visiblePlans.length < plans.length && (
        <Button
          variant="plain"
          isCompact
          label={t('showAll', { total: plans.length })}
          onPress={() => setShowsAllPlans(true)}
        />
      )}
      {openPlan && (
        <Sheet title={t('legByLeg')} onClose={() => setOpenPlanId(null)}>
          <PlanBreakdown advice={advice} plan={openPlan} />
        </Sheet>
      )}
    </Section>
  );
}
