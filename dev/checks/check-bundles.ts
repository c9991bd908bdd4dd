// Reads the source maps that `expo export` wrote to dist/, and fails if the production bundles
// hold a module from development or test code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^\/(dev|e2e|bench)\/|^\/src\/.*(testing\/|\.test\.tsx?$)/;

// If the maps ever spell paths differently, the pattern above would match nothing and pass.
const REQUIRED_SOURCE = '/src/app-root.tsx';

function readSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);

  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = readSources(platform);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));

  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE}`);
  }

  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}
