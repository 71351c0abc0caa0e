// Checks the output of `npm run bundle:build`: size, fonts, and no code from dev/ or test/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_000_000;
/** Four weights of Space Grotesk, and Ionicons. */
const EXPECTED_FONT_COUNT = 5;
const NON_PRODUCTION_SOURCE = /^\/(dev|test|e2e|bench)\/|\.test\.tsx?$/;

interface PlatformOutput {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkPlatform(platform: string, { bundle, assets }: PlatformOutput): void {
  const { sources } = readOutputJson(`${bundle}.map`) as { sources: string[] };
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, ${fontCount} fonts`);

  assert.ok(sources.includes('/App.tsx'), 'The source map does not list /App.tsx');
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
  assert.equal(fontCount, EXPECTED_FONT_COUNT);
  assert.ok(byteCount <= MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

const { fileMetadata } = readOutputJson('metadata.json') as {
  fileMetadata: Record<'android' | 'ios', PlatformOutput>;
};

checkPlatform('android', fileMetadata.android);
checkPlatform('ios', fileMetadata.ios);
