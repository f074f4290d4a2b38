import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactElement } from 'react';

import { NoticeLink } from '@/components/twin/NoticeLink';
import type { CurrentMatch, OpenRoom } from '@/services/api/twinTypes';
import { describeUnansweredCount } from '@/text/twin/messages';

const ROOM_TITLES: Record<OpenRoom['role'], string> = {
  buyer: 'Your Decision Room is open',
  guest: 'Your twin opened a Decision Room',
};

/** Links to the open room and to the questions that await the user's reply. */
export function MatchNotices({ match }: { match: CurrentMatch }): ReactElement {
  const navigation = useNavigation();
  const { openRoom, unansweredCount } = match;

  return (
    <>
      {unansweredCount > 0 && (
        <NoticeLink
          tone="model"
          icon={MessageCircleQuestion}
          title={describeUnansweredCount(unansweredCount, 'question')}
          message="Choose a reply in your thread."
          onPress={() => navigation.navigate('TwinThread')}
        />
      )}
      {openRoom && (
        <NoticeLink
          tone="accent"
          icon={DoorOpen}
          title={ROOM_TITLES[openRoom.role]}
          message={
            openRoom.unansweredCount > 0
              ? `${describeUnansweredCount(openRoom.unansweredCount, 'prompt')}.`
              : 'Fixed prompts. Inputs are not shared.'
          }
          onPress={() => navigation.navigate('DecisionRoom', { roomId: openRoom.id })}
        />
      )}
    </>
  );
}
