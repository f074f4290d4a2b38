import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildAtlas } from './buildAtlas';

const OUTPUT_PATH = path.join(__dirname, '../src/data/atlas.generated.json');

writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildAtlas(), null, 2)}\n`);
