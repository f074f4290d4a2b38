import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

/** Asserts that every visible control has a label, and that every pressable one has a role. */
export function expectAccessibleControls() {
  const elements = screen.UNSAFE_root.findAll(
    (element) => typeof element.type === 'string' && !isHiddenFromAccessibility(element),
  );
  const controls = elements
    .filter(({ props }) => props.onChangeText || (props.onClick && props.accessible))
    .map(({ props }) => ({
      role: props.onChangeText ? 'textbox' : (props.role ?? props.accessibilityRole),
      label: props['aria-label'] ?? props.accessibilityLabel,
    }));

  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

/** Returns everything announced to screen readers in this test, one message per line. */
export function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat().join('\n');
}
