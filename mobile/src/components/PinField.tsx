import type { Coordinates } from '@duru/core/geo/distance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PickerField from './PickerField';
import PinPicker from './PinPicker';

interface PinFieldProps {
  value: Coordinates | null;
  /** Where the map opens while `value` is null. */
  cityId: string;
  onChange: (value: Coordinates | null) => void;
}

export default function PinField({ value, cityId, onChange }: PinFieldProps) {
  const { t } = useTranslation('fields');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <PickerField
      label={t('pin.label')}
      icon="location-outline"
      valueText={value && `${value.lat.toFixed(4)}, ${value.lon.toFixed(4)}`}
      placeholder={t('pin.placeholder')}
      onPress={() => setIsPickerOpen(true)}
      onClear={() => onChange(null)}>
      {isPickerOpen && (
        <PinPicker
          initialPin={value}
          cityId={cityId}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={pin => {
            setIsPickerOpen(false);
            onChange(pin);
          }}
        />
      )}
    </PickerField>
  );
}
