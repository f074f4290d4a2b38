import type { ReactElement } from 'react';

import { splitEmphasis } from '@/text/emphasis';

import { AppText, type AppTextProps, StrongText } from './AppText';

/** A sentence in which double asterisks enclose the emphasized parts. */
export function EmphasizedText({
  children,
  ...textProps
}: AppTextProps & { children: string }): ReactElement {
  return (
    <AppText color="textSecondary" {...textProps}>
      {splitEmphasis(children).map(({ text, isStrong }, index) =>
        isStrong ? <StrongText key={index}>{text}</StrongText> : text,
      )}
    </AppText>
  );
}
