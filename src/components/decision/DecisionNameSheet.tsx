import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, type ReactNode, useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import type { ModalProps } from '@/components/ModalFrame';
import { TextField } from '@/components/TextField';
import { decisionNameSchema } from '@/forms/decisionName';
import { parseFormValues } from '@/forms/formParser';

interface NameFormProps {
  initialName: string;
  /** Receives the trimmed name. The caller closes the sheet. */
  onSubmit: (name: string) => void;
  /** Further controls, above the name. */
  children?: ReactNode;
}

function NameForm({ initialName, onSubmit, children }: NameFormProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { output, errors } = parseFormValues(decisionNameSchema, { name });

  function submitName(): void {
    setIsSubmitted(true);
    if (output) onSubmit(output.name);
  }

  return (
    <>
      {children}
      <TextField
        label="Name"
        hint="Kept on this phone only."
        hintIcon={Lock}
        value={name}
        error={isSubmitted ? errors.name : undefined}
        // Only the suggested name is selected: Android would also select typed text at a layout.
        selectTextOnFocus={name === initialName}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button label="Save" onPress={submitName} />
    </>
  );
}

/** Asks for a decision's name. The form mounts with the sheet, so it starts from `initialName`. */
export function DecisionNameSheet({
  initialName,
  onSubmit,
  children,
  ...sheetProps
}: NameFormProps & ModalProps & { title: string }): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <NameForm initialName={initialName} onSubmit={onSubmit}>
        {children}
      </NameForm>
    </BottomSheet>
  );
}
