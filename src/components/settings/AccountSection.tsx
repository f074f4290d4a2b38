import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/ErrorNotice';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/providers/servicesContext';
import { signOut } from '@/services/accountActions';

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
