import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radii, sizes, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { Footnote } from './Footnote';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where a table heading already shows it. */
  isLabelHidden?: boolean;
  hint?: string;
  hintIcon?: LucideIcon;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert">
      <Footnote icon={CircleAlert} color="negative" align="left">
        {message}
      </Footnote>
    </View>
  );
}

/** The label above a control, and its error or hint below. The control labels itself. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  hintIcon,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={fieldStyles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="small" weight="medium" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Footnote icon={hintIcon} align="left">
          {hint}
        </Footnote>
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardGap,
    borderWidth: sizes.border,
    borderColor: colors.borderInput,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.negative, backgroundColor: tones.negative.fill },
});
