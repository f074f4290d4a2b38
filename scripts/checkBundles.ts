// Fails when a production bundle in dist/ contains development or test code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const UNSHIPPED_SOURCE = /^\/?(dev|test|e2e|bench|scripts)\//;

function readBundleSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (mapName === undefined) throw new Error(`No source map in directory=${directory}`);
  return JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')).sources;
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /app/App.tsx`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
