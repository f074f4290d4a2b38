import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { DecisionNameSheet } from '@/components/decision/DecisionNameSheet';
import { showToast } from '@/components/Toast';
import {
  deleteDecision,
  duplicateDecision,
  renameDecision,
  setDecisionArchived,
  toggleRaiseType,
} from '@/store/decisionActions';
import { createCopyName } from '@/text/decisionSummary';
import type { Decision } from '@/types/decision';

import { type DecisionAction, DecisionMenu } from './DecisionMenu';

type ModalName = 'menu' | 'rename' | 'delete';

const NOTICES = {
  rename: { icon: Pencil, title: 'Decision renamed' },
  toggleType: { icon: Tag, title: 'Kind of decision changed' },
  duplicate: { icon: Copy, title: 'Copy added' },
  archive: { icon: Archive, title: 'Moved to Archived' },
  unarchive: { icon: ArchiveRestore, title: 'Back in your decisions' },
  delete: { icon: Trash, title: 'Decision deleted' },
};

interface DecisionActionsProps {
  decision: Decision;
  onDuplicated: () => void;
  /** Called once the last modal is hidden. */
  onFinished: () => void;
}

/**
 * The menu of a decision and the modals that follow it. iOS presents one modal at a time, so each
 * step waits until the previous modal is hidden; that includes a write, whose failure is a dialog.
 */
export function DecisionActions({
  decision,
  onDuplicated,
  onFinished,
}: DecisionActionsProps): ReactElement {
  const [visibleModal, setVisibleModal] = useState<ModalName | null>('menu');
  const nextStepRef = useRef(onFinished);

  function closeModal(nextStep: () => void): void {
    nextStepRef.current = nextStep;
    setVisibleModal(null);
  }

  function closeAndWrite(action: DecisionAction, writeChange: () => Promise<boolean>): void {
    closeModal(async () => {
      onFinished();
      if (action === 'duplicate') onDuplicated();
      if (await writeChange()) showToast({ tone: 'positive', ...NOTICES[action] });
    });
  }

  function handleSelect(action: DecisionAction): void {
    if (action === 'rename' || action === 'delete') {
      closeModal(() => setVisibleModal(action));
    } else if (action === 'duplicate') {
      closeAndWrite(action, () => duplicateDecision(decision, createCopyName(decision.name)));
    } else if (action === 'toggleType' && decision.type !== 'offer') {
      closeAndWrite(action, () => toggleRaiseType(decision));
    } else {
      closeAndWrite(action, () => setDecisionArchived(decision.id, action === 'archive'));
    }
  }

  const modalProps = {
    onClose: () => closeModal(onFinished),
    onHidden: () => nextStepRef.current(),
  };

  return (
    <>
      <BottomSheet {...modalProps} isVisible={visibleModal === 'menu'} title={decision.name}>
        <DecisionMenu decision={decision} onSelect={handleSelect} />
      </BottomSheet>
      <DecisionNameSheet
        {...modalProps}
        isVisible={visibleModal === 'rename'}
        title="Rename decision"
        initialName={decision.name}
        onSubmit={(name) => closeAndWrite('rename', () => renameDecision(decision.id, name))}
      />
      <ConfirmationDialog
        {...modalProps}
        isVisible={visibleModal === 'delete'}
        isDestructive
        icon={Trash}
        title="Delete this decision?"
        message={`“${decision.name}” and its figures will be removed from this phone. This cannot be undone.`}
        confirmLabel="Delete"
        onConfirm={() => closeAndWrite('delete', () => deleteDecision(decision.id))}
      />
    </>
  );
}
