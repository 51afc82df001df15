import type { Edit } from '@duru/core/edits/edit';
import type { RejectionReason } from '@duru/core/edits/rejection';
import { LIMITS } from '@duru/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import type { StoredTrip } from '../../store/stored-trip';
import { spacing } from '../../theme/tokens';
import { describeEdit } from './describe-edit';

interface UnsavedEditsNoticeProps {
  message: string;
  edits: { edit: Edit; reason?: RejectionReason }[];
  targetTitles: StoredTrip['targetTitles'];
  onDismiss: () => void;
}

export default function UnsavedEditsNotice({
  message,
  edits,
  targetTitles,
  onDismiss,
}: UnsavedEditsNoticeProps) {
  const { t } = useTranslation(['sync', 'common']);
  const locale = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getDescription = (edit: Edit) => describeEdit(edit, targetTitles[edit.id], locale);
  return (
    <Notice tone="warning" icon="alert-circle-outline" message={message}>
      {edits[0] && (
        <Text variant="strong" numberOfLines={2}>
          {getDescription(edits[0].edit)}
        </Text>
      )}
      <Row wraps style={styles.actions}>
        {edits.length > 0 && (
          <Button
            isCompact
            variant="plain"
            label={t('details')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <Button isCompact variant="plain" label={t('dismiss')} onPress={onDismiss} />
      </Row>
      {isSheetOpen && (
        <Sheet title={t('unsavedTitle')} onClose={() => setIsSheetOpen(false)}>
          <Text>{t('copyHint')}</Text>
          {edits.map(({ edit, reason }) => (
            <Card key={edit.id}>
              <Text variant="strong" selectable>
                {getDescription(edit)}
              </Text>
              {reason && <Text>{t(`common:rejection.${reason}`, LIMITS)}</Text>}
            </Card>
          ))}
        </Sheet>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', margin: -spacing.sm },
});
