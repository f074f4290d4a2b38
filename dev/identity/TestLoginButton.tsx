import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/theme';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

const TEST_LOGINS = ['Ada', 'Ben', 'Chloe', 'Diego'];

interface TestLoginButtonProps {
  label: string;
  onSelect: (subject: string) => void;
}

/** Stands in for a provider's button and its account chooser. */
export function TestLoginButton({ label, onSelect }: TestLoginButtonProps): ReactElement {
  const [isChooserVisible, setIsChooserVisible] = useState(false);
  const selectedSubject = useRef<string | null>(null);

  function closeChooser(subject: string | null): void {
    selectedSubject.current = subject;
    setIsChooserVisible(false);
  }

  function submitSelection(): void {
    if (selectedSubject.current !== null) onSelect(selectedSubject.current);
  }

  return (
    <>
      <Touchable label={label} onPress={() => setIsChooserVisible(true)} style={styles.button}>
        <AppText variant="button" color="background" align="center">
          {label}
        </AppText>
      </Touchable>
      <BottomSheet
        title="Choose a test login"
        isVisible={isChooserVisible}
        onClose={() => closeChooser(null)}
        onHidden={submitSelection}
      >
        <RowGroup>
          {TEST_LOGINS.map((name) => (
            <ListRow key={name} icon={UserRound} label={name} onPress={() => closeChooser(name)} />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.control,
    padding: spacing.small,
    borderRadius: radii.control,
    backgroundColor: 'white',
  },
});
