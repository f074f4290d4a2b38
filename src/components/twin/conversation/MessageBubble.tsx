import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MEMBER_TINTS } from '@/components/twin/memberTints';
import type { TwinMessage } from '@/services/api/twinTypes';
import { getMessageTitle } from '@/text/twin/messages';
import { colors, spacing } from '@/theme';

interface MessageBubbleProps {
  message: TwinMessage;
  text: string;
  /** The question that a reply answers, when other messages lie between the two. */
  quotedText?: string;
  /** Set while the user can reply to the message. */
  onReply?: () => void;
}

export function MessageBubble({
  message,
  text,
  quotedText,
  onReply,
}: MessageBubbleProps): ReactElement {
  const tint = MEMBER_TINTS[message.sender];

  return (
    <Card tone={tint} style={[styles.bubble, styles[message.sender], onReply && styles.unanswered]}>
      <View accessible style={styles.text}>
        <AppText variant="caption" weight="medium" color={tint}>
          {getMessageTitle(message)}
        </AppText>
        {quotedText !== undefined && (
          <View style={styles.quote}>
            <AppText variant="small" color="textSecondary">
              {quotedText}
            </AppText>
          </View>
        )}
        <AppText>{text}</AppText>
      </View>
      {onReply && (
        <Button
          variant="text"
          icon={Reply}
          label="Reply"
          accessibilityLabel={`Reply to: ${text}`}
          onPress={onReply}
          style={styles.replyButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: 0,
    maxWidth: '86%',
    paddingVertical: 10,
    paddingHorizontal: spacing.cardGap,
    borderRadius: 18,
  },
  you: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  twin: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
  unanswered: { paddingBottom: 0, borderColor: colors.model },
  text: { gap: 2 },
  quote: {
    marginVertical: 2,
    paddingLeft: spacing.small,
    borderLeftWidth: 2,
    borderLeftColor: colors.borderInput,
  },
  replyButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
