import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Footnote } from '@/components/Footnote';
import { RowCard } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { getNoteError } from '@/forms/kitTextLimits';
import { updateKit } from '@/store/kitStore';
import { type EvidenceQuestion, QUESTION_NUMERALS } from '@/text/kit/evidenceQuestions';
import { fonts, sizes, spacing } from '@/theme';
import type { Kit } from '@/types/kit';

import { AutosaveField } from './AutosaveField';

interface EvidenceQuestionsProps {
  kit: Kit;
  questions: EvidenceQuestion[];
}

export function EvidenceQuestions({ kit, questions }: EvidenceQuestionsProps): ReactElement {
  const noteCount = questions.filter(({ id }) => kit.notes[id]?.trim()).length;
  const progress = <Footnote>{`${noteCount} of ${questions.length} with notes`}</Footnote>;

  return (
    <Section title="Evidence questions" accessory={progress}>
      <RowCard>
        {questions.map(({ id, text, hint }, index) => (
          <View key={id} style={styles.question}>
            <View aria-hidden style={styles.heading}>
              <AppText color="accent" style={styles.numeral}>
                {QUESTION_NUMERALS[index]}
              </AppText>
              <AppText style={styles.text}>{text}</AppText>
            </View>
            <AutosaveField
              label={text}
              isLabelHidden
              placeholder={hint}
              savedText={kit.notes[id] ?? ''}
              getError={getNoteError}
              onSave={(note) => void updateKit(kit.id, { notes: { ...kit.notes, [id]: note } })}
              boxStyle={styles.noteBox}
            />
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  question: { gap: 10, paddingVertical: spacing.cardPadding },
  heading: { flexDirection: 'row', gap: spacing.small },
  numeral: { minWidth: 24, fontFamily: fonts.wordmark },
  text: { flex: 1 },
  noteBox: { minHeight: sizes.touchTarget },
});
