import * as v from 'valibot';

import { MAX_DECISION_NAME_LENGTH } from '@/types/decision';

export const decisionNameSchema = v.object({
  name: v.pipe(
    v.string(),
    v.transform((name) => name.replace(/\s+/g, ' ').trim()),
    v.nonEmpty('Enter a name.'),
    v.maxLength(MAX_DECISION_NAME_LENGTH, `Use at most ${MAX_DECISION_NAME_LENGTH} characters.`),
  ),
});
