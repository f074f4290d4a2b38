import * as v from 'valibot';

import { jobTermsSchema } from './commonSchemas';

/** The JobValues of a draft, whose typed numbers can be any text. */
export const jobValuesSchema = v.object({
  ...jobTermsSchema.entries,
  pay: v.object({ ...jobTermsSchema.entries.pay.entries, amount: v.string() }),
  weeklyHours: v.string(),
  commuteMinDaily: v.string(),
});
