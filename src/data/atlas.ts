import type { AtlasDocument } from '@/types/place';

import atlasJson from './atlas.generated.json';

// TypeScript widens a JSON file's string literals; scripts/buildAtlas.ts guarantees this type.
export const atlas = atlasJson as AtlasDocument;
