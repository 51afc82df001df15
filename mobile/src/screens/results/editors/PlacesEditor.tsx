import {
  addDestination,
  DESTINATION_ROLES,
  removeDestination,
  type DestinationRole,
} from '@duru/core/requests/edit-conditions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { findCity } from '../../../lib/cities';
import { useConditionLabels } from '../../../lib/condition-labels';
import { SECTIONS_BY_FIELD, type EditorProps } from '../sections';
import DestinationPicker from './DestinationPicker';

export default function PlacesEditor({ conditions, onChange }: EditorProps) {
  const { t } = useTranslation('results');
  const [pickerRole, setPickerRole] = useState<DestinationRole | null>(null);
  const labels = useConditionLabels(conditions).filter(
    ({ field }) => SECTIONS_BY_FIELD[field] === 'places',
  );
  return (
    <>
      <Row wraps>
        {labels.map(({ key, label, value }) => (
          <Chip
            key={key}
            isSelected
            role="checkbox"
            icon="close"
            label={label}
            onPress={() => onChange(removeDestination(conditions, String(value), findCity))}
          />
        ))}
        {labels.length === 0 && <Text>{t('anywhere')}</Text>}
      </Row>
      <Row wraps>
        {DESTINATION_ROLES.map(role => (
          <Chip
            key={role}
            icon="add"
            label={t(`role.${role}`)}
            onPress={() => setPickerRole(role)}
          />
        ))}
      </Row>
      {pickerRole && (
        <DestinationPicker
          destinationRole={pickerRole}
          onSelect={place => onChange(addDestination(conditions, place, pickerRole, findCity))}
          onClose={() => setPickerRole(null)}
        />
      )}
    </>
  );
}
