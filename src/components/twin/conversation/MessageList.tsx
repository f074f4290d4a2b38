import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Footnote } from '@/components/Footnote';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { TwinMessage } from '@/services/api/twinTypes';
import { describeMessage } from '@/text/twin/messages';
import { spacing } from '@/theme';

import { type MessageContext, MessageRow } from './MessageRow';

interface MessageListProps extends MessageContext {
  /** Newest first. */
  messages: TwinMessage[];
  /** Scrolls with the messages, above the oldest one. */
  header?: ReactElement;
  onOldestReached?: () => void;
}

export function MessageList({
  messages,
  header,
  onOldestReached,
  ...context
}: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<TwinMessage>>(null);
  const newestMessage = messages.at(0);
  const sentMessageId = newestMessage?.sender === 'you' ? newestMessage.id : null;

  useAnnouncement(newestMessage && describeMessage(context.catalogue, newestMessage));

  useEffect(() => {
    if (sentMessageId !== null) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sentMessageId]);

  // An inverted list starts at its bottom edge, so its header and footer swap positions.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={(message) => String(message.id)}
      renderItem={({ item, index }) => (
        <MessageRow message={item} previousMessage={messages[index + 1]} {...context} />
      )}
      onEndReached={onOldestReached}
      ListFooterComponent={header}
      ListHeaderComponent={
        <Footnote icon={ShieldCheck}>Fixed questions and replies only.</Footnote>
      }
      ListHeaderComponentStyle={styles.footnote}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingVertical: spacing.medium,
    paddingHorizontal: spacing.screenPadding,
  },
  footnote: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.medium },
});
