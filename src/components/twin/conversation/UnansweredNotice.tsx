import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement } from 'react';

import { NoticeLink } from '@/components/twin/NoticeLink';
import type { Catalogue, TwinMessage } from '@/services/api/twinTypes';
import { describeUnansweredCount, getTemplateText } from '@/text/twin/messages';

interface UnansweredNoticeProps {
  catalogue: Catalogue;
  /** From either member, oldest first. */
  unansweredQuestions: TwinMessage[];
  onReply: (question: TwinMessage) => void;
}

/** Counts the questions that await the user's reply, and opens the oldest. */
export function UnansweredNotice({
  catalogue,
  unansweredQuestions,
  onReply,
}: UnansweredNoticeProps): ReactElement | null {
  const questions = unansweredQuestions.filter(({ sender }) => sender === 'twin');
  const oldestQuestion = questions.at(0);
  if (oldestQuestion === undefined) return null;

  return (
    <NoticeLink
      tone="model"
      icon={Reply}
      title={describeUnansweredCount(
        questions.length,
        oldestQuestion.roomId ? 'prompt' : 'question',
      )}
      message={getTemplateText(catalogue, oldestQuestion.templateId)}
      onPress={() => onReply(oldestQuestion)}
    />
  );
}
