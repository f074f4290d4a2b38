import { describeEquivalentPay } from '@/text/destination';
import { createFormatter } from '@/utils/formatter';

import { buildJobTerms, buildPay } from '../support/factories';

test.each([
  ['month', 'That is €3,904 a month'],
  ['hour', 'That is €22.52 an hour'],
] as const)('equivalent pay of €46,849 per %s reads "%s"', (period, expected) => {
  const job = buildJobTerms({ pay: buildPay(30, { period }) });

  expect(describeEquivalentPay(46_849, job, 'EUR', createFormatter('en-US'))).toContain(expected);
});
