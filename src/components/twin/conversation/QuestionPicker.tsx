import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useTimeFormatter } from '@/hooks/twin/useTimeFormatter';
import type { Catalogue, Member, Quota, TwinMessage } from '@/services/api/twinTypes';
import { describeQuota } from '@/text/twin/time';
import { spacing } from '@/theme';

import { TemplatePicker } from './TemplatePicker';

const UNANSWERED_REASONS: Record<Member, string> = {
  you: 'Sent. Waiting for your twin’s reply.',
  twin: 'Your twin asked this. Reply to it first.',
};

interface QuestionPickerProps {
  topics: Catalogue['topics'];
  quota: Quota;
  /** From either member. The server refuses to repeat these. */
  unansweredQuestions: TwinMessage[];
  onClose: () => void;
}

export function QuestionPicker({
  topics,
  quota,
  unansweredQuestions,
  onClose,
}: QuestionPickerProps): ReactElement {
  const timeFormatter = useTimeFormatter();
  const [topicIndex, setTopicIndex] = useState(0);
  const options = (topics[topicIndex]?.questions ?? []).map(({ id, text }) => {
    const sender = unansweredQuestions.find(({ templateId }) => templateId === id)?.sender;
    return { id, text, disabledReason: sender && UNANSWERED_REASONS[sender] };
  });

  return (
    <TemplatePicker
      noun="question"
      caption={describeQuota(quota, 'questions', timeFormatter)}
      options={options}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Topic" style={styles.topicBar}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.topics}
        >
          {topics.map(({ id, title }, index) => (
            <Chip
              key={id}
              label={title}
              isSelected={index === topicIndex}
              onPress={() => setTopicIndex(index)}
            />
          ))}
        </ScrollView>
      </View>
    </TemplatePicker>
  );
}

const styles = StyleSheet.create({
  topicBar: { marginHorizontal: -spacing.screenPadding },
  topics: { gap: spacing.small, paddingHorizontal: spacing.screenPadding },
});
