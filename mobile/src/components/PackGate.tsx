import type { PackKind } from '@duru/core/api/packs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPack, useMe } from '../api/account-queries';
import { useAppNavigation } from '../navigation/routes';
import EmptyState from './EmptyState';
import QueryView from './QueryView';

interface PackGateProps {
  requiredKind: PackKind;
  /** What the user would get. */
  title: string;
  message: string;
  children: ReactNode;
}

/** Shows `children` to a holder of the pack, and an offer of it to anyone else. */
export default function PackGate({ requiredKind, title, message, children }: PackGateProps) {
  const { t } = useTranslation('packs');
  const navigation = useAppNavigation();
  const accountQuery = useMe();
  const hasPack = useHasPack(requiredKind);
  const openPacks = () => navigation.navigate('Packs', { requiredKind });
  return (
    <QueryView query={accountQuery}>
      {() =>
        hasPack ? (
          children
        ) : (
          <EmptyState
            icon="lock-closed-outline"
            title={title}
            message={message}
            action={{ label: t('seePacks'), onPress: openPacks }}
          />
        )
      }
    </QueryView>
  );
}
