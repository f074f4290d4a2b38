import { expect, test } from '@playwright/test';

import { buildProfile, buildRaiseDecision } from '../../test/support/factories';
import { getButton, getText, openApp, openDecision } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { downloadShareCard } from '../support/share';

const decision = buildRaiseDecision();

test.beforeEach(({ page }) => openApp(page, { profile: buildProfile(), decisions: [decision] }));

test('exported image', async ({ page }) => {
  await getButton(page, 'Share').click();
  const download = await downloadShareCard(page);
  await download.saveAs('screenshots/share-image/image.png');
});

test('raise card', async ({ page }) => {
  await openDecision(page, decision.name);
  await getButton(page, /^Share/).click();
  await captureScreen(page, 'share-raise');
});

test('failed export', async ({ page }) => {
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error('toDataURL failed');
    };
  });
  await getButton(page, 'Share').click();
  await getButton(page, 'Share card').click();
  await expect(getText(page, 'The card could not be shared')).toBeVisible();
  await captureScreen(page, 'share-failed');
});
