import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';
import { recordKit } from './purchases';
import { type ApiMember, openHub } from './twin';
import {
  buildIncome,
  buildKit,
  buildPay,
  buildProfile,
  buildRaiseDecision,
} from '../../test/support/factories';

/** In income band 5, which the room specs have to themselves. */
export const ROOM_PROFILE = buildProfile({ income: buildIncome({ pay: buildPay(17_000) }) });

/** Opens the hub of a member whose phone holds a kit that the server has recorded. */
export async function openBuyerHub(page: Page, buyer: ApiMember) {
  const decision = buildRaiseDecision();
  const { kitId, purchaseId } = await recordKit(buyer.sessionToken, decision.id);
  const kit = buildKit(decision.id, { id: kitId, purchaseId });
  await openHub(page, buyer, { profile: ROOM_PROFILE, decisions: [decision], kits: [kit] });
  return kit;
}

/** Starts on a tab, and ends on Kit Detail with the room's dialog open. */
export async function requestRoom(page: Page) {
  await openTab(page, 'Decide');
  await getButton(page, /, Kit purchased, /).click();
  await getButton(page, 'Open room').click();
}
