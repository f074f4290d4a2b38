import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/Field';
import { InfoCallout } from '@/components/InfoCallout';
import { screenStyles } from '@/components/Screen';
import { retryFailedWrites } from '@/store/localData';
import { useStorageStatus } from '@/store/storageStatusStore';

import { FailureLayout } from './FailureLayout';

function dismissWriteFailure(): void {
  useStorageStatus.setState({ hasWriteFailure: false });
}

function WriteFailureScreen(): ReactElement {
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissWriteFailure();
      return true;
    });
    return () => subscription.remove();
  }, []);

  async function retryWrite(): Promise<void> {
    if (await retryFailedWrites()) dismissWriteFailure();
    else setHasRetryFailed(true);
  }

  return (
    <FailureLayout
      icon={HardDrive}
      title="Your change is not saved yet"
      message="This phone may be out of storage. Free some space, then try again."
    >
      <InfoCallout
        tone="warning"
        title="Nothing is lost so far"
        message="What you saved earlier is untouched. Your change is kept until the app closes."
      />
      {hasRetryFailed && <FieldError message="It still cannot be saved." />}
      <Button label="Try again" icon={RefreshCw} onPress={() => void retryWrite()} />
      <Button variant="secondary" label="Continue for now" onPress={dismissWriteFailure} />
    </FailureLayout>
  );
}

/** Covers its children after a failed write. They stay mounted, so typed text is kept. */
export function WriteFailureGuard({ children }: { children: ReactNode }): ReactElement {
  const hasWriteFailure = useStorageStatus((state) => state.hasWriteFailure);

  return (
    <>
      <View aria-hidden={hasWriteFailure} collapsable={false} style={screenStyles.screen}>
        {children}
      </View>
      {hasWriteFailure && (
        <View style={StyleSheet.absoluteFill}>
          <WriteFailureScreen />
        </View>
      )}
    </>
  );
}
