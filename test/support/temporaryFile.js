import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'pinfolk-'));
process.on('exit', () => rmSync(directory, { recursive: true }));

/** Writes `content` to a file that is deleted when the process exits, and returns its path. */
export async function writeTemporaryFile(fileName, content) {
  const path = join(directory, fileName);
  await writeFile(path, content);
  return path;
}
