import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { JourneyComparison, type Journeys } from '@/components/twin/JourneyComparison';
import { MEMBER_TINTS } from '@/components/twin/memberTints';
import { useTimeFormatter } from '@/hooks/twin/useTimeFormatter';
import type { Catalogue, TwinMessage } from '@/services/api/twinTypes';
import { findQuestion, getMessageTitle, getTemplateText } from '@/text/twin/messages';
import { spacing } from '@/theme';

import { MessageBubble } from './MessageBubble';

export interface MessageContext {
  catalogue: Catalogue;
  /** The content of the journey card. A room has none. */
  journeys?: Journeys;
  /** Omitted while a reply is being chosen, and in a closed room. */
  onReply?: (question: TwinMessage) => void;
}

interface MessageRowProps extends MessageContext {
  message: TwinMessage;
  previousMessage: TwinMessage | undefined;
}

function MessageContent({
  message,
  previousMessage,
  catalogue,
  journeys,
  onReply,
}: MessageRowProps): ReactElement | undefined {
  const { formatTime } = useTimeFormatter();
  const { kind, sender, templateId } = message;

  if (kind === 'journey') {
    return journeys && <JourneyComparison title="Your journeys" journeys={journeys} />;
  }
  if (kind === 'wave') {
    const label = `${getMessageTitle(message)} · ${formatTime(message.sentAt)}`;
    return (
      <View style={styles.wave}>
        <Badge icon={Hand} tone={MEMBER_TINTS[sender]} label={label} />
      </View>
    );
  }

  const needsQuote = kind === 'reply' && message.replyToId !== previousMessage?.id;
  const canReply = onReply !== undefined && message.awaitsReply && sender === 'twin';
  return (
    <MessageBubble
      message={message}
      text={getTemplateText(catalogue, templateId)}
      quotedText={needsQuote ? findQuestion(catalogue, templateId)?.text : undefined}
      onReply={canReply ? () => onReply(message) : undefined}
    />
  );
}

/** A message, below its date if it is the first of that day. */
export function MessageRow(props: MessageRowProps): ReactElement {
  const { formatDay } = useTimeFormatter();
  const day = formatDay(props.message.sentAt);
  const previousDay = props.previousMessage && formatDay(props.previousMessage.sentAt);

  return (
    <View style={styles.row}>
      {day !== previousDay && (
        <AppText variant="overline" color="textMuted" align="center">
          {day}
        </AppText>
      )}
      <MessageContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.small, paddingVertical: 5 },
  wave: { alignItems: 'center' },
});
