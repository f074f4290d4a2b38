import type { Catalogue, CatalogueQuestion, Member, TwinMessage } from '@/services/api/twinTypes';
import { formatCount } from '@/text/count';

const RETIRED_TEMPLATE_TEXT = 'This message is no longer available.';

const MESSAGE_TITLES: Record<TwinMessage['kind'], Record<Member, string>> = {
  wave: { you: 'You waved', twin: 'Your twin waved' },
  journey: { you: 'You compared journeys', twin: 'Your twin compared journeys' },
  question: { you: 'You asked', twin: 'Twin asked' },
  reply: { you: 'You replied', twin: 'Twin replied' },
};

export function getMessageTitle({ kind, sender }: TwinMessage): string {
  return MESSAGE_TITLES[kind][sender];
}

/** Finds the question or room prompt that has `templateId` as its ID or as the ID of a reply. */
export function findQuestion(
  { topics, roomPrompts }: Catalogue,
  templateId: string,
): CatalogueQuestion | undefined {
  return [...topics.flatMap((topic) => topic.questions), ...roomPrompts].find(
    ({ id, replies }) => id === templateId || replies.some((reply) => reply.id === templateId),
  );
}

export function getTemplateText(catalogue: Catalogue, templateId: string): string {
  const question = findQuestion(catalogue, templateId);
  const template = question?.replies.find((reply) => reply.id === templateId) ?? question;
  return template?.text ?? RETIRED_TEMPLATE_TEXT;
}

/** Returns the sentence that a screen reader speaks for `message`. */
export function describeMessage(catalogue: Catalogue, message: TwinMessage): string {
  const title = getMessageTitle(message);
  const hasText = message.kind === 'question' || message.kind === 'reply';
  return hasText ? `${title}: ${getTemplateText(catalogue, message.templateId)}` : title;
}

export function describeUnansweredCount(count: number, noun: 'question' | 'prompt'): string {
  return `${formatCount(count, noun)} to answer`;
}
