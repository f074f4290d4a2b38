import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/providers/servicesContext';
import { signOut } from '@/services/accountActions';

import { showErrorToast } from '../ErrorNotice';
import { ListRow } from '../ListRow';
import { RowCard } from '../RowGroup';
import { Section } from '../Section';

export function AccountSection(): ReactElement {
  const services = useServices();
  const isSignedIn = useSession() !== null;
  const restoration = useRestorePurchases();

  return (
    <Section title="Account">
      <RowCard>
        <ListRow
          icon={RotateCcw}
          label="Restore purchases"
          isLoading={restoration.isPending}
          onPress={() => restoration.mutate()}
        />
        {isSignedIn && (
          <ListRow
            icon={LogOut}
            label="Sign out"
            onPress={() => void signOut(services).catch(showErrorToast)}
          />
        )}
      </RowCard>
    </Section>
  );
}
