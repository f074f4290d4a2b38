import EyeOff from 'lucide-react-native/icons/eye-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import type { ReactElement } from 'react';

import { BulletList } from '@/components/BulletList';
import { EmptyState } from '@/components/EmptyState';
import { MatchIllustration } from '@/components/twin/MatchIllustration';

const POINTS = [
  { icon: EyeOff, text: 'Broad bands, never your exact income' },
  { icon: ListChecks, text: 'Fixed questions, no open chat' },
  { icon: ShieldCheck, text: 'No public directory or contact details' },
  { icon: ToggleLeft, text: 'Free, and off until you switch it on' },
];

export function IntroductionCard(): ReactElement {
  return (
    <EmptyState
      tone="model"
      illustration={<MatchIllustration scene="matched" />}
      title="One person on a similar path"
      message="Compare journeys with a real member who has also chosen to take part."
    >
      <BulletList items={POINTS} iconColor="model" />
    </EmptyState>
  );
}
