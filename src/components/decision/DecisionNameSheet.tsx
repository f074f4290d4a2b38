import { valibotResolver } from '@hookform/resolvers/valibot';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import type { ModalProps } from '@/components/ModalFrame';
import { TextField } from '@/components/TextField';
import { decisionNameSchema } from '@/forms/decisionName';

interface NameFormProps {
  initialName: string;
  /** Receives the trimmed name. The caller closes the sheet. */
  onSubmit: (name: string) => void;
  /** Further controls, above the name. */
  children?: ReactNode;
}

function NameForm({ initialName, onSubmit, children }: NameFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: valibotResolver(decisionNameSchema),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitName = handleSubmit(({ name }) => onSubmit(name));

  return (
    <>
      {children}
      <TextField
        label="Name"
        hint="Kept on this phone only."
        hintIcon={Lock}
        value={field.value}
        error={fieldState.error?.message}
        // Only the suggested name is selected: Android would also select typed text at a layout.
        selectTextOnFocus={!fieldState.isDirty}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitName()}
      />
      <Button label="Save" onPress={() => void submitName()} />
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
