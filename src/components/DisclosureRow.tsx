import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowContent, type RowContentProps, rowStyles } from './RowContent';
import { Touchable } from './Touchable';

interface DisclosureRowProps extends RowContentProps {
  isExpanded: boolean;
  onToggle: () => void;
}

/** A row that shows or hides the content after it. */
export function DisclosureRow({
  isExpanded,
  onToggle,
  ...content
}: DisclosureRowProps): ReactElement {
  return (
    <Touchable
      label={content.label}
      accessibilityHint={content.caption}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
    </Touchable>
  );
}
