import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowGroup';

export function HubLinks({ isOptedIn }: { isOptedIn: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <RowCard>
      {isOptedIn && (
        <ListRow
          icon={Route}
          label="Edit your journey"
          onPress={() => navigation.navigate('TwinOptIn')}
        />
      )}
      <ListRow
        icon={Shield}
        label="Safety and recent matches"
        onPress={() => navigation.navigate('Safety')}
      />
    </RowCard>
  );
}
