import type { ReactElement } from 'react';

import { type Tone, tones } from '@/theme';

import { AppText } from './AppText';
import { CardInset } from './Card';

interface InfoCalloutProps {
  title: string;
  message: string;
  tone?: Tone;
}

export function InfoCallout({ title, message, tone = 'accent' }: InfoCalloutProps): ReactElement {
  return (
    <CardInset>
      <AppText variant="overline" color={tones[tone].foreground}>
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {message}
      </AppText>
    </CardInset>
  );
}
