import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FeatureRow } from '@/components/FeatureRow';
import { Section } from '@/components/Section';

const KIT_FEATURES = [
  {
    icon: Gauge,
    title: 'Your personal threshold',
    message: 'The pay at which your Life-Hour holds',
  },
  { icon: Layers, title: 'Three modelled scenarios', message: 'Cautious, balanced and ambitious' },
  { icon: ListChecks, title: 'Evidence questions', message: 'Prompts to gather your own facts' },
  { icon: NotebookPen, title: 'A conversation plan', message: 'Yours to edit, in your own words' },
  {
    icon: FileText,
    title: 'A private two-page PDF',
    message: 'Made on this phone, ready to print',
  },
];

export function KitContents(): ReactElement {
  return (
    <Section title="What is inside">
      {KIT_FEATURES.map((feature) => (
        <FeatureRow key={feature.title} {...feature} style={styles.row} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 0, paddingBottom: 2 },
});
