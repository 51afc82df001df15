import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../mobile/src/components/Button';
import Sheet from '../../mobile/src/components/Sheet';
import type { DateTimePickerProps } from '../../mobile/src/platform/platform';
import { colors, fonts, radii, spacing } from '../../mobile/src/theme/tokens';

const inputStyle = {
  padding: spacing.lg,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radii.field,
  font: `18px ${fonts.regular}`,
};

export default function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  const isValid = draft !== '' && draft >= (minimumDate ?? '');
  return (
    <Sheet
      title={label}
      onClose={onDismiss}
      footer={
        <Button
          testID="picker-done"
          label={t('done')}
          disabled={!isValid}
          onPress={() => onConfirm(draft)}
        />
      }>
      <input
        data-testid="picker-input"
        type={mode}
        aria-label={label}
        value={draft}
        min={minimumDate}
        style={inputStyle}
        onChange={event => setDraft(event.target.value)}
      />
    </Sheet>
  );
}
