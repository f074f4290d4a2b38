import { screen } from '@testing-library/react-native';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildProfile } from '../support/factories';
import { pressControl, renderApp } from '../support/renderApp';
import { MANCHESTER_PROFILE } from '../support/sampleProfiles';

async function openShareScreen(profile = buildProfile()) {
  const { fileExporter } = await renderApp({ profile });
  await pressControl('Share');
  return jest.mocked(fileExporter.shareImage);
}

function listTextsWithDigits() {
  return screen.getAllByText(/\d/).map(({ props }) => props.children);
}

test('the only numbers on the card are its bands and the data year', async () => {
  await openShareScreen();

  expect(listTextsWithDigits()).toEqual([
    'Top 10–25%',
    'Above 25–45 in 100',
    '$15 to $25',
    'Illustrative estimate · Data year 2024',
  ]);
});

test('the card of a home without a profile says that it has no verified data', async () => {
  await openShareScreen(MANCHESTER_PROFILE);

  expect(screen.getByText('Illustrative estimate · No verified data')).toBeOnTheScreen();
});

test('hiding amounts removes the Life-Hour band', async () => {
  await openShareScreen();

  await pressControl('Hide amounts');

  expect(screen.queryByText('Life-Hour')).toBeNull();
});

test('Share card opens the system share sheet once', async () => {
  const shareImage = await openShareScreen();
  shareImage.mockReturnValue(new Promise(() => {}));

  await pressControl('Share card');
  await pressControl('Share card');

  expect(shareImage).toHaveBeenCalledTimes(1);
});

test('a cancelled share shows no error and can be repeated', async () => {
  const shareImage = await openShareScreen();
  // The system share sheet resolves without a value when the user dismisses it.
  shareImage.mockResolvedValueOnce(undefined);

  await pressControl('Share card');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Share card' })).toBeEnabled();
});

test('a failed export is announced', async () => {
  const shareImage = await openShareScreen();
  shareImage.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressControl('Share card');

  expect(getAnnouncements()).toContain('The card could not be shared');
});

test('a successful retry removes the error', async () => {
  const shareImage = await openShareScreen();
  shareImage.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Share card');

  await pressControl('Share card');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('every control is labelled', async () => {
  await openShareScreen();

  expectAccessibleControls();
});
