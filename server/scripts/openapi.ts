import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { openapiDocument } from './openapiDocument.js';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const filepath = fileURLToPath(new URL('../openapi.json', import.meta.url));
const expectedText = await format(JSON.stringify(openapiDocument), {
  ...(await resolveConfig(filepath)),
  filepath,
});

if (!options.check) {
  await writeFile(filepath, expectedText);
} else if ((await readFile(filepath, 'utf8')) !== expectedText) {
  console.error('server/openapi.json is stale. Run `npm run api:generate` in the project root.');
  process.exitCode = 1;
}
