import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { buildProfile } from '../support/factories';
import { renderApp } from '../support/renderApp';

// The mock of reanimated runs no animated reaction, so the dial stays on its first frame.
test.each([
  { isMotionReduced: true, expected: '$22.06' },
  { isMotionReduced: false, expected: '$0.00' },
])(
  'the dial starts at $expected when isMotionReduced is $isMotionReduced',
  async ({ isMotionReduced, expected }) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

    await renderApp({ profile: buildProfile() });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
