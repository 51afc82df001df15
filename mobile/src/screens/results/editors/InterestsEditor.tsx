import { cityTagSchema, type CityTag } from '@duru/core/catalogue/city';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import type { EditorProps } from '../sections';

export default function InterestsEditor({ conditions: { interests }, onChange }: EditorProps) {
  const { t } = useTranslation('conditions');
  const toggleTag = (tag: CityTag) =>
    interests.includes(tag) ? interests.filter(other => other !== tag) : [...interests, tag];
  return (
    <Row wraps>
      {cityTagSchema.options.map(tag => (
        <Chip
          key={tag}
          role="checkbox"
          label={t(`interest.${tag}`)}
          isSelected={interests.includes(tag)}
          onPress={() => onChange({ interests: toggleTag(tag) })}
        />
      ))}
    </Row>
  );
}
