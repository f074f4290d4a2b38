import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';

import { FailureLayout } from './FailureLayout';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureLayout
      icon={TriangleAlert}
      title="Something went wrong"
      message="That screen could not be shown. Everything you saved is still on this phone."
    >
      <Button label="Back to the start" onPress={() => resetErrorBoundary()} />
    </FailureLayout>
  );
}
