import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/ErrorNotice';
import type { Journeys } from '@/components/twin/JourneyComparison';
import { QueryStatusView } from '@/components/twin/QueryStatusView';
import { useTimeFormatter } from '@/hooks/twin/useTimeFormatter';
import { useCatalogue, useThread } from '@/hooks/twin/useTwinQueries';
import { ApiError } from '@/services/api/apiError';
import type { CurrentMatch, TwinMessage } from '@/services/api/twinTypes';
import { describeQuota } from '@/text/twin/time';

import { ComposerBar } from './ComposerBar';
import { ConnectionNotice } from './ConnectionNotice';
import { MessageList } from './MessageList';
import { QuestionPicker } from './QuestionPicker';
import { ReplyPicker } from './ReplyPicker';
import { UnansweredNotice } from './UnansweredNotice';

interface ThreadViewProps {
  match: CurrentMatch;
  journeys: Journeys;
}

export function ThreadView({ match, journeys }: ThreadViewProps): ReactElement {
  const timeFormatter = useTimeFormatter();
  const catalogueQuery = useCatalogue();
  const threadQuery = useThread(match.id);
  const [isAsking, setIsAsking] = useState(false);
  const [replyTargetId, setReplyTargetId] = useState<number | null>(null);

  if (!catalogueQuery.data || !threadQuery.data) {
    return <QueryStatusView queries={[catalogueQuery, threadQuery]} />;
  }
  const catalogue = catalogueQuery.data;
  const { messages, unansweredQuestions } = threadQuery.data;
  const replyTarget = unansweredQuestions.find(({ id }) => id === replyTargetId);
  const isQuotaUsed = match.questionQuota.remaining === 0;

  function loadEarlierMessages(): void {
    // Cancelling a refetch would lose the new message that caused it.
    if (threadQuery.hasNextPage) void threadQuery.fetchNextPage({ cancelRefetch: false });
  }

  function openQuestionPicker(): void {
    if (isQuotaUsed) showErrorToast(new ApiError('limit'));
    else setIsAsking(true);
  }

  function openReplyPicker(question: TwinMessage): void {
    setIsAsking(false);
    setReplyTargetId(question.id);
  }

  function renderComposer(): ReactElement {
    if (replyTarget) {
      return (
        <ReplyPicker
          catalogue={catalogue}
          question={replyTarget}
          onClose={() => setReplyTargetId(null)}
        />
      );
    }
    if (isAsking) {
      return (
        <QuestionPicker
          topics={catalogue.topics}
          quota={match.questionQuota}
          unansweredQuestions={unansweredQuestions}
          onClose={() => setIsAsking(false)}
        />
      );
    }
    return (
      <ComposerBar caption={describeQuota(match.questionQuota, 'questions', timeFormatter)}>
        <UnansweredNotice
          catalogue={catalogue}
          unansweredQuestions={unansweredQuestions}
          onReply={openReplyPicker}
        />
        <Button
          variant={isQuotaUsed ? 'secondary' : 'primary'}
          icon={MessageCircleQuestion}
          label="Ask a question"
          onPress={openQuestionPicker}
        />
      </ComposerBar>
    );
  }

  return (
    <>
      <ConnectionNotice error={threadQuery.error} onRetry={() => void threadQuery.refetch()} />
      <MessageList
        messages={messages}
        catalogue={catalogue}
        journeys={journeys}
        onReply={replyTarget ? undefined : openReplyPicker}
        onOldestReached={loadEarlierMessages}
        header={
          threadQuery.hasNextPage ? (
            <Button
              variant="text"
              label="Show earlier messages"
              isLoading={threadQuery.isFetchingNextPage}
              onPress={loadEarlierMessages}
            />
          ) : undefined
        }
      />
      {renderComposer()}
    </>
  );
}
