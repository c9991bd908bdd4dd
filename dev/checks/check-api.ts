// Regenerates the API files, and fails if that changed them.
import { readFileSync } from 'node:fs';

import { runCommand } from '../stack/processes';

const GENERATED_FILES = ['server/openapi.json', 'src/api/schema.ts'];

const previousContents = GENERATED_FILES.map((file) => readFileSync(file, 'utf8'));

runCommand('npm run --silent generate:api');

const staleFiles = GENERATED_FILES.filter(
  (file, index) => readFileSync(file, 'utf8') !== previousContents[index],
);

if (staleFiles.length > 0) {
  throw new Error(`Regenerated the stale ${staleFiles.join(' and ')}: commit the result`);
}
