import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runChildProcess, runScript } from '@dev/backend/childProcesses';
import { PLACEHOLDER_BUILD_ENVIRONMENT } from './placeholderBuildEnvironment';

const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test)\/|^\/?(app|src)\/.*__tests__\/|node_modules\/@sports-alliance\//;

/** Exports `projectRoot` for iOS and Android, and returns the source files of each bundle. */
async function exportSourceLists(projectRoot: string): Promise<string[][]> {
  const outputDirectory = path.resolve(projectRoot, '.tmp/export');
  await runChildProcess(
    'npx',
    [
      'expo',
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: projectRoot,
      env: { ...process.env, ...PLACEHOLDER_BUILD_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return ['ios', 'android'].map((platform) => {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const mapNames = readdirSync(directory).filter((name) => name.endsWith('.map'));
    return mapNames.flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
  });
}

runScript(async () => {
  for (const sources of await exportSourceLists('.')) {
    assert(
      sources.some((source) => source.endsWith('HomeScreen.tsx')),
      'A production bundle lacks the routes.',
    );
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    assert(forbiddenSources.length === 0, `A production bundle holds ${forbiddenSources.join(', ')}.`);
  }
  // The phone's dev entry point must bundle, and proves that the pattern recognises dev code.
  for (const sources of await exportSourceLists('dev/phone')) {
    assert(
      sources.some((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      'FORBIDDEN_SOURCE_PATTERN matches no dev code.',
    );
  }
  console.log('The iOS and Android bundles build, and the production ones hold nothing from dev/ or test/.');
});
