import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlatform } from '../lib/services';
import type { SkeletonProps } from '../platform/platform';

export default function LoadingState({ rowCount = 3, rowHeight = 88 }: Partial<SkeletonProps>) {
  const { t } = useTranslation();
  const { Skeleton } = usePlatform();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Skeleton rowCount={rowCount} rowHeight={rowHeight} />
    </View>
  );
}
