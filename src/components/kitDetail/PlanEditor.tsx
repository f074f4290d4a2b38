import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Footnote } from '@/components/Footnote';
import { Section } from '@/components/Section';
import { getPlanError, MAX_PLAN_LINE_COUNT } from '@/forms/kitTextLimits';
import { updateKit } from '@/store/kitStore';
import { spacing } from '@/theme';
import type { Kit } from '@/types/kit';

import { AutosaveField } from './AutosaveField';

const LINE_HEIGHT = 26;
const MIN_VISIBLE_LINE_COUNT = 8;

interface PlanEditorProps {
  kit: Kit;
  /** The stored plan, or the generated one until the user edits it. */
  plan: string;
}

export function PlanEditor({ kit, plan }: PlanEditorProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isEdited = kit.plan !== null;
  const minHeight = MIN_VISIBLE_LINE_COUNT * LINE_HEIGHT * fontScale + 2 * spacing.medium;

  return (
    <Section title="Your plan" accessory={<Footnote icon={Pencil}>Tap to edit</Footnote>}>
      <AutosaveField
        label="Your plan"
        isLabelHidden
        placeholder="Write one step on each line"
        hint={
          isEdited
            ? 'Saved on this phone'
            : `One step a line, up to ${MAX_PLAN_LINE_COUNT}. It saves as you type.`
        }
        hintIcon={isEdited ? Check : undefined}
        savedText={plan}
        getError={getPlanError}
        onSave={(newPlan) => void updateKit(kit.id, { plan: newPlan })}
        style={{ minHeight, lineHeight: LINE_HEIGHT }}
      />
    </Section>
  );
}
