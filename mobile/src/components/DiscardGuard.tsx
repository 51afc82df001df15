import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/routes';
import ConfirmSheet from './ConfirmSheet';

interface DiscardGuardProps {
  isDirty: boolean;
  /** Set it after saving: the guard is released and the screen closes. */
  isSaved: boolean;
}

/** Asks before a form screen with unsaved input is closed, by button or by gesture. */
export default function DiscardGuard({ isDirty, isSaved }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('discard.title')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
