import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useActiveStatus } from '@/store/decisionActions';
import type { Decision, DecisionStatus } from '@/types/decision';

export type DecisionAction =
  'rename' | 'toggleType' | 'duplicate' | 'archive' | 'unarchive' | 'delete';

const UNDELETABLE_REASONS: Partial<Record<DecisionStatus, string>> = {
  kitPurchased: 'This decision holds your kit, so it can be archived but not deleted.',
  purchasePending: 'A purchase is pending, so this decision can be archived but not deleted.',
};

interface DecisionMenuProps {
  decision: Decision;
  onSelect: (action: DecisionAction) => void;
}

export function DecisionMenu({ decision, onSelect }: DecisionMenuProps): ReactElement {
  const undeletableReason = UNDELETABLE_REASONS[useActiveStatus(decision)];
  const isDeletable = undeletableReason === undefined;

  return (
    <>
      <RowGroup>
        <ListRow icon={Pencil} label="Rename" onPress={() => onSelect('rename')} />
        {decision.type !== 'offer' && (
          <ListRow
            icon={Tag}
            label={decision.type === 'raise' ? 'Mark as a promotion' : 'Mark as a raise'}
            onPress={() => onSelect('toggleType')}
          />
        )}
        <ListRow
          icon={Copy}
          label="Duplicate"
          caption={isDeletable ? undefined : 'Copies the figures, without the kit'}
          onPress={() => onSelect('duplicate')}
        />
        {decision.isArchived ? (
          <ListRow icon={ArchiveRestore} label="Unarchive" onPress={() => onSelect('unarchive')} />
        ) : (
          <ListRow icon={Archive} label="Archive" onPress={() => onSelect('archive')} />
        )}
        {isDeletable && (
          <ListRow icon={Trash} label="Delete" isDestructive onPress={() => onSelect('delete')} />
        )}
      </RowGroup>
      {!isDeletable && (
        <Footnote icon={Lock} align="left">
          {undeletableReason}
        </Footnote>
      )}
    </>
  );
}
