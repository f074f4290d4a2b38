import type { ComponentProps, ReactElement } from 'react';

import { Touchable } from '@/components/Touchable';

/** A figure that opens its formula sheet. */
export function FormulaButton(props: ComponentProps<typeof Touchable>): ReactElement {
  return <Touchable accessibilityHint="Shows how this is calculated" {...props} />;
}
