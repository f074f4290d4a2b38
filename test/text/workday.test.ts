import { describeWorkday } from '@/text/workday';
import { createFormatter } from '@/utils/formatter';

import { buildJob } from '../support/factories';

const formatter = createFormatter('en-US');

test('the parts of a workday add up to 24 hours', () => {
  expect(describeWorkday(buildJob({ weeklyHours: 38.5 }), formatter)).toEqual({
    work: '7\u00A0h 42 min',
    commute: '30 min',
    rest: '15\u00A0h 48 min',
  });
});

test('a fully remote workday has no commute', () => {
  expect(describeWorkday(buildJob({ remoteDaysWeek: 5 }), formatter).commute).toBe('0 min');
});
