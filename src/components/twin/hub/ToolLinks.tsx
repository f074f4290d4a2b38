import { useNavigation } from '@react-navigation/native';
import FileSearch from 'lucide-react-native/icons/file-search';
import Globe from 'lucide-react-native/icons/globe';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowGroup';
import { Section } from '@/components/Section';

/** Links to the features that need no server. */
export function ToolLinks({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title={title}>
      <RowCard>
        <ListRow
          icon={TrendingUp}
          label="Test a raise"
          onPress={() => navigation.navigate('RaiseTest')}
        />
        <ListRow
          icon={FileSearch}
          label="Read an offer"
          onPress={() => navigation.navigate('OfferReader')}
        />
        <ListRow
          icon={Globe}
          label="Browse the Atlas"
          onPress={() => navigation.navigate('Tabs', { screen: 'Atlas' })}
        />
      </RowCard>
    </Section>
  );
}
