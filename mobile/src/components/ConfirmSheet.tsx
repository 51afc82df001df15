import { useTranslation } from 'react-i18next';

import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
          <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
        </>
      }>
      {message ? <Text variant="lead">{message}</Text> : null}
    </Sheet>
  );
}
