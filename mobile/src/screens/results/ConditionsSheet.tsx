import type { MatchResult } from '@duru/core/api/matching';
import type { Conditions } from '@duru/core/requests/conditions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import BudgetEditor from './editors/BudgetEditor';
import InterestsEditor from './editors/InterestsEditor';
import LengthEditor from './editors/LengthEditor';
import PartyEditor from './editors/PartyEditor';
import PlacesEditor from './editors/PlacesEditor';
import TimeEditor from './editors/TimeEditor';
import type { SectionName } from './sections';

const EDITORS = {
  places: PlacesEditor,
  length: LengthEditor,
  time: TimeEditor,
  party: PartyEditor,
  budget: BudgetEditor,
  interests: InterestsEditor,
};

interface ConditionsSheetProps {
  section: SectionName;
  match: MatchResult;
  onApply: (conditions: Conditions) => void;
  onClose: () => void;
}

/** Edits a draft, so that several taps use up one refinement. */
export default function ConditionsSheet({
  section,
  match,
  onApply,
  onClose,
}: ConditionsSheetProps) {
  const { t } = useTranslation('results');
  const [draft, setDraft] = useState(match.conditions);
  const { refinementsLeft } = match;
  const Editor = EDITORS[section];
  const applyDraft = () => {
    onClose();
    onApply(draft);
  };
  return (
    <Sheet
      title={t(`section.${section}`)}
      onClose={onClose}
      footer={
        <>
          {refinementsLeft !== null && (
            <Text variant="caption" isCentered>
              {refinementsLeft > 0
                ? t('refinementsLeft', { count: refinementsLeft })
                : t('noRefinementsLeft')}
            </Text>
          )}
          <Button label={t('apply')} disabled={draft === match.conditions} onPress={applyDraft} />
        </>
      }>
      <Editor conditions={draft} onChange={changes => setDraft({ ...draft, ...changes })} />
    </Sheet>
  );
}
