import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/ErrorNotice';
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
import type { Journeys } from '../JourneyComparison';
import { QueryStatusView } from '../QueryStatusView';

type OpenPicker = { kind: 'question' } | { kind: 'reply'; question: TwinMessage } | null;

interface ThreadViewProps {
  match: CurrentMatch;
  journeys: Journeys;
}

export function ThreadView({ match, journeys }: ThreadViewProps): ReactElement {
  const timeFormatter = useTimeFormatter();
  const catalogueQuery = useCatalogue();
  const threadQuery = useThread(match.id);
  const [openPicker, setOpenPicker] = useState<OpenPicker>(null);

  if (!catalogueQuery.data || !threadQuery.data) {
    return <QueryStatusView queries={[catalogueQuery, threadQuery]} />;
  }
  const catalogue = catalogueQuery.data;
  const { messages, unansweredQuestions } = threadQuery.data;

  function loadEarlierMessages(): void {
    // Cancelling a refetch would lose the new message that caused it.
    if (threadQuery.hasNextPage) void threadQuery.fetchNextPage({ cancelRefetch: false });
  }

  function openQuestionPicker(): void {
    if (match.questionQuota.remaining === 0) showErrorToast(new ApiError('limit'));
    else setOpenPicker({ kind: 'question' });
  }

  function openReplyPicker(question: TwinMessage): void {
    setOpenPicker({ kind: 'reply', question });
  }

  return (
    <>
      <ConnectionNotice error={threadQuery.error} onRetry={() => void threadQuery.refetch()} />
      <MessageList
        messages={messages}
        catalogue={catalogue}
        journeys={journeys}
        onReply={openReplyPicker}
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
      {openPicker?.kind === 'question' && (
        <QuestionPicker
          topics={catalogue.topics}
          quota={match.questionQuota}
          unansweredQuestions={unansweredQuestions}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker?.kind === 'reply' && (
        <ReplyPicker
          catalogue={catalogue}
          question={openPicker.question}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === null && (
        <ComposerBar caption={describeQuota(match.questionQuota, 'questions', timeFormatter)}>
          <UnansweredNotice
            catalogue={catalogue}
            unansweredQuestions={unansweredQuestions}
            onReply={openReplyPicker}
          />
          <Button
            variant={match.questionQuota.remaining === 0 ? 'secondary' : 'primary'}
            icon={MessageCircleQuestion}
            label="Ask a question"
            onPress={openQuestionPicker}
          />
        </ComposerBar>
      )}
    </>
  );
}
