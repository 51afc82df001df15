import type { MatchResult } from '@duru/core/api/matching';
import type { Conditions } from '@duru/core/requests/conditions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipScroller from '../../components/ChipScroller';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { useConditionLabels } from '../../lib/condition-labels';
import ConditionsSheet from './ConditionsSheet';
import { SECTION_NAMES, SECTIONS_BY_FIELD, type SectionName } from './sections';

interface EditableConditionsProps {
  match: MatchResult;
  isDisabled: boolean;
  onChange: (conditions: Conditions) => void;
}

export default function EditableConditions({
  match,
  isDisabled,
  onChange,
}: EditableConditionsProps) {
  const { t } = useTranslation('results');
  const [openSection, setOpenSection] = useState<SectionName | null>(null);
  const labels = useConditionLabels(match.conditions);
  const emptySections = SECTION_NAMES.filter(
    section => !labels.some(({ field }) => SECTIONS_BY_FIELD[field] === section),
  );
  return (
    <Column gap="none">
      <Row wraps>
        {labels.map(({ key, field, label }) => (
          <Chip
            key={key}
            label={label}
            aria-label={t('changeCondition', { label })}
            disabled={isDisabled}
            onPress={() => setOpenSection(SECTIONS_BY_FIELD[field])}
          />
        ))}
      </Row>
      <ChipScroller>
        {emptySections.map(section => (
          <Button
            key={section}
            isCompact
            variant="plain"
            icon="add"
            label={t(`section.${section}`)}
            aria-label={t('addCondition', { label: t(`section.${section}`) })}
            disabled={isDisabled}
            onPress={() => setOpenSection(section)}
          />
        ))}
      </ChipScroller>
      {openSection && (
        <ConditionsSheet
          section={openSection}
          match={match}
          onApply={onChange}
          onClose={() => setOpenSection(null)}
        />
      )}
    </Column>
  );
}
