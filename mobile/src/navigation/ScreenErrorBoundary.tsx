import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import { useAppNavigation } from './routes';

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goHome = () => {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    resetErrorBoundary();
  };
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.goHome'), onPress: goHome }}
      />
    </Screen>
  );
}

/** Wraps each screen, so that one that throws shows a way back. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}
