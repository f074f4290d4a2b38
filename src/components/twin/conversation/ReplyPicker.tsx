import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import type { Catalogue, TwinMessage } from '@/services/api/twinTypes';
import { findQuestion, getTemplateText } from '@/text/twin/messages';

import { TemplatePicker } from './TemplatePicker';

interface ReplyPickerProps {
  catalogue: Catalogue;
  question: TwinMessage;
  onClose: () => void;
}

export function ReplyPicker({ catalogue, question, onClose }: ReplyPickerProps): ReactElement {
  return (
    <TemplatePicker
      noun="reply"
      caption="Replies are always free"
      options={findQuestion(catalogue, question.templateId)?.replies ?? []}
      onClose={onClose}
    >
      <AppText variant="bodyCompact" weight="medium" color="model" maxFontSizeMultiplier={1.5}>
        {getTemplateText(catalogue, question.templateId)}
      </AppText>
    </TemplatePicker>
  );
}
