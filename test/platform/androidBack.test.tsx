import { fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '../support/factories';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

const FORMULA_LABEL = /^Your Life-Hour: \$60,000/;

test('Android back closes a sheet', async () => {
  await renderApp({ profile: buildProfile() });
  await pressControl(/^Life-Hour:/);

  // While a modal is open, Android sends the press to its `onRequestClose`, not to BackHandler.
  fireEvent(screen.getByLabelText(FORMULA_LABEL), 'requestClose');
  await advanceTimers();

  expect(screen.queryByLabelText(FORMULA_LABEL)).toBeNull();
});
