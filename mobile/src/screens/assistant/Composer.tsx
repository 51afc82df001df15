import { MAX_MESSAGE_LENGTH } from '@duru/core/api/assistant';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import DiscardGuard from '../../components/DiscardGuard';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { colors, fonts, radii, sizes, spacing, typography } from '../../theme/tokens';
import type { SendMessage } from './use-conversation';

interface ComposerProps {
  initialText?: string;
  isSending: boolean;
  onSend: SendMessage;
}

/** A message that could not be sent returns to the input. */
export default function Composer({ initialText, isSending, onSend }: ComposerProps) {
  const { t } = useTranslation('assistant');
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const canSend = text !== '' && !isSending;

  useEffect(() => {
    if (initialText) {
      onSend(initialText, () => setDraft(initialText));
    }
  }, [initialText, onSend]);

  const sendDraft = () => {
    if (canSend) {
      setDraft('');
      onSend(text, () => setDraft(typedSince => `${text} ${typedSince}`.trim()));
    }
  };

  return (
    <Row gap="sm">
      <TextInput
        aria-label={t('inputLabel')}
        placeholder={t('placeholder')}
        placeholderTextColor={colors.secondary}
        value={draft}
        maxLength={MAX_MESSAGE_LENGTH}
        enterKeyHint="send"
        onChangeText={setDraft}
        onSubmitEditing={sendDraft}
        style={styles.input}
      />
      <IconButton
        icon="arrow-up"
        variant="filled"
        label={t('send')}
        disabled={!canSend}
        onPress={sendDraft}
      />
      <DiscardGuard isDirty={text !== ''} isSaved={false} />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.searchPill,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    fontFamily: fonts.regular,
    fontSize: typography.lead.fontSize,
    color: colors.heading,
  },
});
