import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useRef, useState } from 'react';
import type { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/Field';
import { Footnote } from '@/components/Footnote';
import { HideAmountsButton } from '@/components/HideAmountsButton';
import { Screen } from '@/components/Screen';
import { ShareCard } from '@/components/share/ShareCard';
import { StackHeader } from '@/components/StackHeader';
import { useShareCardText } from '@/hooks/useShareCardText';
import { useServices } from '@/providers/servicesContext';
import { playHaptic } from '@/services/haptics';
import type { ScreenProps } from '@/types/navigation';

export function ShareScreen({ route: { params: subject } }: ScreenProps<'Share'>): ReactElement {
  const { fileExporter } = useServices();
  const cardText = useShareCardText(subject);
  const imageRef = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareCard(): Promise<void> {
    setStatus('sharing');
    try {
      await fileExporter.shareImage(imageRef);
      playHaptic('success');
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Screen
      header={
        <StackHeader title="Share" action={subject.kind === 'position' && <HideAmountsButton />} />
      }
      footer={
        <>
          <Button
            label="Share card"
            icon={Share}
            isLoading={status === 'sharing'}
            onPress={() => void shareCard()}
          />
          {status === 'failed' ? (
            <FieldError message="The card could not be shared. Check that your phone has free space, then try again." />
          ) : (
            <Footnote>You choose where it goes next.</Footnote>
          )}
        </>
      }
    >
      <ShareCard {...cardText} imageRef={imageRef} />
      <Banner
        tone="positive"
        icon={ShieldCheck}
        title="Bands only"
        message="Your exact income is never on the card. What you see here is the whole image."
      />
    </Screen>
  );
}
