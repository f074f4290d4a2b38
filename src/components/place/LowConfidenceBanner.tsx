import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';

import { Banner } from '@/components/Banner';

export const LowConfidenceBanner = memo(function LowConfidenceBanner({
  message,
}: {
  message: string;
}): ReactElement {
  return <Banner tone="warning" icon={TriangleAlert} title="Low confidence" message={message} />;
});
