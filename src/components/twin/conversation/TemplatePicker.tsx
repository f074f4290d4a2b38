import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { SheetPanel } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/ErrorNotice';
import { IconButton } from '@/components/IconButton';
import { OptionGroup } from '@/components/OptionGroup';
import { OptionRow } from '@/components/OptionRow';
import { useIsHeightCompact } from '@/hooks/twin/useIsHeightCompact';
import { useSendTemplate } from '@/hooks/twin/useTwinMutations';
import { durations, spacing } from '@/theme';

interface TemplateOption {
  id: string;
  text: string;
  /** Why the option cannot be sent now. */
  disabledReason?: string;
}

interface TemplatePickerProps {
  noun: 'question' | 'reply' | 'prompt';
  caption: string;
  options: TemplateOption[];
  /** The option that is selected until the user chooses another. */
  defaultOptionId?: string;
  /** Stays visible above the scrolling options. */
  children?: ReactNode;
  /** Called when the user dismisses the picker, and after a successful send. */
  onClose: () => void;
}

/** The composer: it sends one of `options`, and has no text field. */
export function TemplatePicker({
  noun,
  caption,
  options,
  defaultOptionId,
  children,
  onClose,
}: TemplatePickerProps): ReactElement {
  const isHeightCompact = useIsHeightCompact();
  const sending = useSendTemplate();
  const [selectedId, setSelectedId] = useState(defaultOptionId);
  const selectedOption = options.find(
    ({ id, disabledReason }) => id === selectedId && disabledReason === undefined,
  );

  function sendSelectedOption(): void {
    // Unlike the callbacks of `mutate`, these also run if the new message unmounts this picker.
    if (selectedOption) sending.mutateAsync(selectedOption.id).then(onClose, showErrorToast);
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(durations.sheet)}
      style={isHeightCompact ? styles.tallPicker : styles.picker}
    >
      <SheetPanel>
        <View style={styles.header}>
          <View style={styles.title}>
            <AppText role="heading" variant="subheading">
              Choose a {noun}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          </View>
          <IconButton icon={ChevronDown} label="Hide choices" onPress={onClose} />
        </View>
        {children}
        <ScrollView key={options.at(0)?.id} persistentScrollbar alwaysBounceVertical={false}>
          <OptionGroup label={`Choose a ${noun}`}>
            {options.map((option) => (
              <View
                key={option.id}
                style={option.disabledReason !== undefined && styles.disabledOption}
              >
                <OptionRow
                  label={option.text}
                  caption={option.disabledReason}
                  isDisabled={option.disabledReason !== undefined}
                  isSelected={option === selectedOption}
                  onSelect={() => setSelectedId(option.id)}
                />
              </View>
            ))}
          </OptionGroup>
        </ScrollView>
        <Button
          icon={Send}
          label={`Send ${noun}`}
          haptic="impact"
          isDisabled={selectedOption === undefined}
          isLoading={sending.isPending}
          onPress={sendSelectedOption}
        />
      </SheetPanel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, maxHeight: '62%' },
  tallPicker: { flexShrink: 1, maxHeight: '86%' },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.medium },
  title: { flex: 1 },
  disabledOption: { opacity: 0.65 },
});
