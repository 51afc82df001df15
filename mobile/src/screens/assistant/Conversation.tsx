import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip';
import ChipScroller from '../../components/ChipScroller';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import { useLocale } from '../../i18n/use-locale';
import { useIsOnline } from '../../lib/connectivity';
import { getErrorMessage } from '../../lib/error-message';
import { useBottomInset } from '../../navigation/bottom-inset';
import { colors, spacing } from '../../theme/tokens';
import Composer from './Composer';
import ExchangeList from './ExchangeList';
import { listSuggestions } from './suggestions';
import { useConversation } from './use-conversation';

interface ConversationProps {
  trip: Trip;
  /** Sent as soon as the screen opens. */
  initialText?: string;
}

export default function Conversation({ trip, initialText }: ConversationProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const locale = useLocale();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset() + spacing.md;
  const { history, pendingText, sendError, sendMessage } = useConversation(trip.id);
  const exchanges = history.data?.exchanges ?? [];
  const isSending = pendingText !== undefined;
  const errorMessage = isOnline
    ? sendError && getErrorMessage(sendError)
    : t('common:error.offline');

  return (
    <>
      <View style={styles.history}>
        {exchanges.length > 0 || isSending ? (
          <ExchangeList
            tripId={trip.id}
            exchanges={exchanges}
            pendingText={pendingText}
            onSend={sendMessage}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.intro}>
            <QueryView query={history}>
              {() => (
                <EmptyState icon="sparkles-outline" title={t('introTitle')} message={t('intro')} />
              )}
            </QueryView>
          </ScrollView>
        )}
      </View>
      <Column gap="sm" style={[styles.footer, { paddingBottom }]}>
        {errorMessage && (
          <Notice tone="warning" icon="alert-circle-outline" message={errorMessage} />
        )}
        {isOnline && (
          <ChipScroller>
            {listSuggestions(trip, locale).map(({ key, ...values }) => {
              const text = t(`suggestions.${key}`, values);
              return (
                <Chip
                  key={key}
                  label={text}
                  disabled={isSending}
                  onPress={() => sendMessage(text)}
                />
              );
            })}
          </ChipScroller>
        )}
        <Composer initialText={initialText} isSending={isSending} onSend={sendMessage} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  history: { flex: 1 },
  intro: { flexGrow: 1, paddingHorizontal: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
