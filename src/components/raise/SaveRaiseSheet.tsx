import { type ReactElement, useState } from 'react';

import { DecisionNameSheet } from '@/components/decision/DecisionNameSheet';
import type { ModalProps } from '@/components/ModalFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { RaiseDecision } from '@/types/decision';
import type { SelectOption } from '@/types/selectOption';

const TYPE_OPTIONS: SelectOption<RaiseDecision['type']>[] = [
  { value: 'raise', label: 'Raise' },
  { value: 'promotion', label: 'Promotion' },
];

interface SaveRaiseSheetProps extends ModalProps {
  decision: RaiseDecision;
  /** Receives `decision` with the chosen name and type. */
  onSubmit: (decision: RaiseDecision) => void;
}

export function SaveRaiseSheet({
  decision,
  onSubmit,
  ...modalProps
}: SaveRaiseSheetProps): ReactElement {
  const [type, setType] = useState(decision.type);

  return (
    <DecisionNameSheet
      {...modalProps}
      title="Save as decision"
      initialName={decision.name}
      onSubmit={(name) => onSubmit({ ...decision, name, type })}
    >
      <SegmentedControl
        label="Kind of decision"
        options={TYPE_OPTIONS}
        value={type}
        onChange={setType}
      />
    </DecisionNameSheet>
  );
}
