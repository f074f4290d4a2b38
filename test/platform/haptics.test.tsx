import { screen } from '@testing-library/react-native';
import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import { BUY_LABEL, openKitPurchase } from '../purchase/openKitPurchase';
import { openRaiseTest } from '../raise/openRaiseTest';
import { openSettings } from '../settings/openSettings';
import { buildProfile } from '../support/factories';
import { fillField, pressControl, renderApp } from '../support/renderApp';

function listNotificationTypes() {
  return jest.mocked(notificationAsync).mock.calls.flat();
}

test('a stepper plays the selection haptic', async () => {
  await openRaiseTest();

  await pressControl('Increase Workdays today');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('saving a decision plays the success haptic', async () => {
  await openRaiseTest();
  await fillField('Income with raise', '55000');

  await pressControl('Save as decision');
  await pressControl('Save');

  expect(listNotificationTypes()).toEqual([NotificationFeedbackType.Success]);
});

test('a purchase plays the success haptic', async () => {
  await openKitPurchase();

  await pressControl(BUY_LABEL);

  expect(listNotificationTypes()).toEqual([NotificationFeedbackType.Success]);
});

test('an export plays the success haptic', async () => {
  await renderApp({ profile: buildProfile() });
  await pressControl('Share');

  await pressControl('Share card');

  expect(listNotificationTypes()).toEqual([NotificationFeedbackType.Success]);
});

test('a destructive confirmation plays the warning haptic', async () => {
  await openSettings();
  await pressControl('Clear local data');

  await pressControl('Clear data');

  expect(listNotificationTypes()).toEqual([NotificationFeedbackType.Warning]);
});

test.each([
  ['+20%', '60000'],
  ['−20%', '40000'],
])('a result of %s plays no haptic', async (headlineRaise, income) => {
  await openRaiseTest();

  await fillField('Income with raise', income);

  expect(screen.getByLabelText(`Headline: ${headlineRaise}`)).toBeOnTheScreen();
  for (const playEffect of [impactAsync, notificationAsync, selectionAsync]) {
    expect(playEffect).not.toHaveBeenCalled();
  }
});
