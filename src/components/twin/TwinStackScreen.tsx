import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen, screenStyles } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useHub } from '@/hooks/twin/useTwinQueries';
import { useSession } from '@/hooks/useSession';
import type { Hub } from '@/services/api/twinTypes';

import { SignedOutView } from './hub/SignedOutView';
import { QueryStatusView } from './QueryStatusView';

interface TwinStackScreenProps {
  title: string;
  hasSafetyButton?: boolean;
  renderContent: (hub: Hub) => ReactElement;
}

/** The frame of each screen above the hub. Its content requires a session and the hub's state. */
export function TwinStackScreen({
  title,
  hasSafetyButton = false,
  renderContent,
}: TwinStackScreenProps): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useSession() !== null;
  const hubQuery = useHub();

  function renderBody(): ReactElement {
    if (!isSignedIn) {
      return (
        <Screen>
          <SignedOutView />
        </Screen>
      );
    }
    return hubQuery.data ? renderContent(hubQuery.data) : <QueryStatusView queries={[hubQuery]} />;
  }

  return (
    <View style={screenStyles.screen}>
      <StackHeader
        title={title}
        action={
          hasSafetyButton && (
            <IconButton
              icon={Shield}
              label="Safety"
              onPress={() => navigation.navigate('Safety')}
            />
          )
        }
      />
      {renderBody()}
    </View>
  );
}
