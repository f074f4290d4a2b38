import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import type { Catalogue, Room } from '@/services/api/twinTypes';
import { getTemplateText } from '@/text/twin/messages';

import { ComposerBar } from './ComposerBar';
import { TemplatePicker } from './TemplatePicker';

interface PromptComposerProps {
  room: Room;
  catalogue: Catalogue;
  isPickerOpen: boolean;
  onPickerToggle: (isOpen: boolean) => void;
}

/** The buyer's composer. It proposes the prompts in the order in which a decision unfolds. */
export function PromptComposer({
  room,
  catalogue,
  isPickerOpen,
  onPickerToggle,
}: PromptComposerProps): ReactElement {
  const unsentPrompts = room.promptIds
    .filter((id) => !room.messages.some(({ templateId }) => templateId === id))
    .map((id) => ({ id, text: getTemplateText(catalogue, id) }));
  const isAwaitingReply = room.messages.some(({ awaitsReply }) => awaitsReply);

  if (unsentPrompts.length === 0) {
    return (
      <ComposerBar
        caption={
          isAwaitingReply
            ? 'Every prompt is sent. Your twin replies in their own time.'
            : 'Every prompt has its reply. The room stays open until one of you closes it.'
        }
      />
    );
  }

  if (isPickerOpen) {
    return (
      <TemplatePicker
        noun="prompt"
        caption="Each can be sent once"
        options={unsentPrompts}
        defaultOptionId={unsentPrompts.at(0)?.id}
        onClose={() => onPickerToggle(false)}
      />
    );
  }

  return (
    <ComposerBar caption="Your twin replies in their own time.">
      <Button icon={ListChecks} label="Choose a prompt" onPress={() => onPickerToggle(true)} />
    </ComposerBar>
  );
}
