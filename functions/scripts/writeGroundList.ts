import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildGroundList } from './buildGroundList';

const OUTPUT_PATH = path.join(__dirname, '../data/osmGrounds.json');

function writeGroundList(inputPaths: string[]): void {
  if (inputPaths.length === 0)
    throw new Error('Usage: npm run build:grounds -w functions -- FILE.geojson...');
  // npm runs a workspace's script in that workspace, and passes the caller's directory in INIT_CWD.
  const grounds = inputPaths
    .map((inputPath) => readFileSync(path.resolve(process.env.INIT_CWD ?? '.', inputPath), 'utf8'))
    .flatMap((text) => buildGroundList(JSON.parse(text)));
  if (grounds.length === 0)
    throw new Error('The export has no named football ground, so nothing was written.');
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(grounds, null, 2)}\n`);
  console.log(`Wrote ${grounds.length} grounds to ${OUTPUT_PATH}.`);
}

try {
  writeGroundList(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
