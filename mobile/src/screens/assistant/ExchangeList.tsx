import type { Exchange } from '@duru/core/api/assistant';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import ExchangeRow from './ExchangeRow';
import PendingExchange from './PendingExchange';
import type { SendMessage } from './use-conversation';

interface ExchangeListProps {
  tripId: string;
  exchanges: Exchange[];
  pendingText: string | undefined;
  onSend: SendMessage;
}

export default function ExchangeList({
  tripId,
  exchanges,
  pendingText,
  onSend,
}: ExchangeListProps) {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const lastIndex = exchanges.length - 1;
  const lastId = exchanges[lastIndex]?.id;

  // An answer can be taller than the screen, so the list shows its start rather than its end.
  useEffect(() => {
    if (pendingText === undefined) {
      void listRef.current?.scrollToIndex({ index: lastIndex, animated: true });
    } else {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }, [lastId, lastIndex, pendingText]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
      renderItem={({ item }) => (
        <ExchangeRow
          tripId={tripId}
          exchange={item}
          onChoose={item.id === lastId && pendingText === undefined ? onSend : undefined}
        />
      )}
      ListFooterComponent={
        pendingText === undefined ? null : <PendingExchange text={pendingText} />
      }
    />
  );
}
