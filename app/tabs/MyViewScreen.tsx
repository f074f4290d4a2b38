import { type ReactElement, useCallback, useState } from 'react';

import { FormulaSheet } from '@/components/formula/FormulaSheet';
import { EmptyView } from '@/components/myView/EmptyView';
import { IncomeView } from '@/components/myView/IncomeView';
import { useProfile } from '@/store/profileStore';
import type { Formula } from '@/types/formula';

export function MyViewScreen(): ReactElement {
  const profile = useProfile();
  const [sheet, setSheet] = useState<{ formula: Formula; isVisible: boolean } | null>(null);
  const openSheet = useCallback((formula: Formula) => setSheet({ formula, isVisible: true }), []);

  if (profile.income === null) return <EmptyView />;

  return (
    <>
      {/* After a save, the new key scrolls back to the dial and replays its animation. */}
      <IncomeView
        key={profile.updatedAt}
        profile={profile}
        income={profile.income}
        onExplain={openSheet}
      />
      {sheet && (
        <FormulaSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
      )}
    </>
  );
}
