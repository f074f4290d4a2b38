import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Divider } from '@/components/RowGroup';
import { MatchIllustration } from '@/components/twin/MatchIllustration';
import { useIsHeightCompact } from '@/hooks/twin/useIsHeightCompact';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Catalogue, Room, TwinMessage } from '@/services/api/twinTypes';
import { spacing } from '@/theme';

import { ComposerBar } from './ComposerBar';
import { MessageList } from './MessageList';
import { PromptComposer } from './PromptComposer';
import { ReplyPicker } from './ReplyPicker';
import { RoomProgress } from './RoomProgress';
import { UnansweredNotice } from './UnansweredNotice';

const PRIVACY_TITLE = 'Inputs not shared';
const CLOSED_TEXT = 'This room is closed. Your thread stays open.';

const INTRODUCTIONS: Record<Room['role'], { title: string; message: string }> = {
  buyer: {
    title: 'Think it through together',
    message: 'Fixed prompts lead from weighing the offer to making the choice.',
  },
  guest: {
    title: 'Your twin has a decision to make',
    message: 'Their prompts will appear here. Replying is free, and always up to you.',
  },
};

const CLOSED_WITHOUT_MESSAGES = {
  title: 'Nothing to read',
  message: 'This room closed before a prompt was sent.',
};

function PrivacyNotice(): ReactElement {
  const isHeightCompact = useIsHeightCompact();
  return (
    <View style={isHeightCompact ? styles.privacyBadge : styles.privacyBanner}>
      {isHeightCompact ? (
        <Badge tone="positive" icon={LockKeyhole} label={PRIVACY_TITLE} />
      ) : (
        <Banner
          tone="positive"
          icon={LockKeyhole}
          title={PRIVACY_TITLE}
          message="Pay, hours and the kit stay out of this room."
        />
      )}
    </View>
  );
}

interface RoomViewProps {
  room: Room;
  catalogue: Catalogue;
  onCloseRoom: () => void;
}

export function RoomView({ room, catalogue, onCloseRoom }: RoomViewProps): ReactElement {
  const [isChoosingPrompt, setIsChoosingPrompt] = useState(false);
  const [replyTargetId, setReplyTargetId] = useState<number | null>(null);
  const unansweredPrompts = room.messages.filter(({ awaitsReply }) => awaitsReply);
  const replyTarget = unansweredPrompts.find(({ id }) => id === replyTargetId);
  const isOpen = room.state === 'open';
  useAnnouncement(isOpen ? null : CLOSED_TEXT);

  function openReplyPicker(prompt: TwinMessage): void {
    setReplyTargetId(prompt.id);
  }

  function renderComposer(): ReactElement {
    if (!isOpen) return <ComposerBar caption={CLOSED_TEXT} />;
    if (room.role === 'buyer') {
      return (
        <PromptComposer
          room={room}
          catalogue={catalogue}
          isPickerOpen={isChoosingPrompt}
          onPickerToggle={setIsChoosingPrompt}
        />
      );
    }
    if (replyTarget) {
      return (
        <ReplyPicker
          catalogue={catalogue}
          question={replyTarget}
          onClose={() => setReplyTargetId(null)}
        />
      );
    }
    return (
      <ComposerBar caption="Your twin leads. Replies are always free.">
        <UnansweredNotice
          catalogue={catalogue}
          unansweredQuestions={unansweredPrompts}
          onReply={openReplyPicker}
        />
      </ComposerBar>
    );
  }

  return (
    <>
      <PrivacyNotice />
      <RoomProgress room={room} onCloseRoom={onCloseRoom} />
      <Divider />
      <MessageList
        messages={[...room.messages].reverse()}
        catalogue={catalogue}
        onReply={isOpen && !replyTarget ? openReplyPicker : undefined}
        header={
          room.messages.length === 0 && !(isOpen && isChoosingPrompt) ? (
            <EmptyState
              tone="model"
              illustration={<MatchIllustration scene="matched" size="compact" />}
              {...(isOpen ? INTRODUCTIONS[room.role] : CLOSED_WITHOUT_MESSAGES)}
            />
          ) : undefined
        }
      />
      {renderComposer()}
    </>
  );
}

const styles = StyleSheet.create({
  privacyBanner: {
    paddingTop: spacing.cardPadding,
    paddingBottom: spacing.extraSmall,
    paddingHorizontal: spacing.screenPadding,
  },
  privacyBadge: { alignItems: 'center', paddingTop: spacing.small },
});
