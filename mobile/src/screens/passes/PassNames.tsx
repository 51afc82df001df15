import type { Pass } from '@duru/core/api/passes';
import { useTranslation } from 'react-i18next';

import Column from '../../components/Column';
import Text from '../../components/Text';
import { usePassLabels } from './use-pass-labels';

interface PassNamesProps {
  passes: readonly Pass[];
  isOnShell?: boolean;
}

export default function PassNames({ passes, isOnShell }: PassNamesProps) {
  const { t } = useTranslation('passes');
  const { formatValidity } = usePassLabels();
  return passes.map((pass, index) => (
    <Column key={pass.id} gap="none">
      <Text variant="heading" color={isOnShell ? 'onShell' : 'heading'}>
        {index > 0 && '+ '}
        {t(`family.${pass.family}`)}
      </Text>
      <Text color={isOnShell ? 'onShellMuted' : 'body'}>{formatValidity(pass)}</Text>
    </Column>
  ));
}
