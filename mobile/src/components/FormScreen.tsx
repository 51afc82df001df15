import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import DiscardGuard from './DiscardGuard';
import IconButton from './IconButton';
import Screen from './Screen';

interface FormScreenProps {
  title: string;
  isDirty: boolean;
  /** Set it after saving or removing, to close the screen. */
  isSaved: boolean;
  onSave: () => Promise<void>;
  removal?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A screen that edits one thing, with its Save button and a question before input is lost. */
export default function FormScreen({
  title,
  isDirty,
  isSaved,
  onSave,
  removal,
  children,
}: FormScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      headerAction={removal && <IconButton icon="trash-outline" {...removal} />}
      footer={<Button label={t('save')} disabled={isSaved} onPress={() => void onSave()} />}>
      {children}
      <DiscardGuard isDirty={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
