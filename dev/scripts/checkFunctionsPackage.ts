import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runChildProcess, runScript } from '@dev/backend/childProcesses';

/** esbuild starts each inlined file with a comment that holds its path. */
const DEV_SOURCE_PATTERN = /^\/\/ \.\.\/(dev|test)\//m;
const EXCLUDED_NAMES = ['node_modules', 'src'];

/** Installs and loads a copy of functions/ outside the project, as a deployment does. */
runScript(async () => {
  await runChildProcess('npm', ['run', '--silent', 'build', '--workspace', 'functions']);
  assert.doesNotMatch(readFileSync('functions/lib/index.js', 'utf8'), DEV_SOURCE_PATTERN);
  const cwd = mkdtempSync(path.join(tmpdir(), 'turfprint-functions-'));
  try {
    cpSync('functions', cwd, {
      recursive: true,
      filter: (source) => !EXCLUDED_NAMES.includes(path.basename(source)),
    });
    await runChildProcess('npm', ['install', '--omit=dev', '--loglevel=error'], { cwd });
    const names = execFileSync('node', ['--print', 'Object.keys(require("./")).join(", ")'], {
      cwd,
      encoding: 'utf8',
    });
    assert.match(names, /requestCode/);
    console.log(`An isolated copy of functions/ loads: ${names}`);
  } finally {
    rmSync(cwd, { recursive: true });
  }
});
