import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import { useGenerateGuidebook } from './use-guidebook';

interface GuidebookGeneratorProps {
  tripId: string;
}

/** Generates the trip's first guidebook when mounted. */
export default function GuidebookGenerator({ tripId }: GuidebookGeneratorProps) {
  const { t } = useTranslation('guidebook');
  const { mutate: generateGuidebook, error } = useGenerateGuidebook(tripId);

  useEffect(() => generateGuidebook(), [generateGuidebook]);

  return error ? (
    <ErrorState error={error} onRetry={() => generateGuidebook()} />
  ) : (
    <>
      <Notice icon="book-outline" tone="accent" message={t('generating')} />
      <LoadingState />
    </>
  );
}
