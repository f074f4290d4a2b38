import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardInset } from '@/components/Card';
import { DisclosureRow } from '@/components/DisclosureRow';
import { RowCard } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { spacing } from '@/theme';
import type { MethodTopic } from '@/types/method';

function TopicRow({ topic }: { topic: MethodTopic }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <DisclosureRow
        label={topic.title}
        caption={topic.caption}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          <CardInset style={styles.entries}>
            {topic.entries.map(([label, text]) => (
              <View key={label} accessible>
                <AppText variant="caption" weight="semibold" color="accent">
                  {label}
                </AppText>
                <AppText variant="bodyCompact">{text}</AppText>
              </View>
            ))}
          </CardInset>
          <AppText variant="small" color="textSecondary">
            {topic.note}
          </AppText>
        </View>
      )}
    </>
  );
}

export function MethodSection({
  title,
  topics,
}: {
  title: string;
  topics: MethodTopic[];
}): ReactElement {
  return (
    <Section title={title}>
      <RowCard>
        {topics.map((topic) => (
          <TopicRow key={topic.title} topic={topic} />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.medium, paddingBottom: spacing.cardPadding },
  entries: { gap: spacing.medium },
});
