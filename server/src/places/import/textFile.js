import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { LIMITS } from '@pinfolk/common/limits';

const CHUNK_BYTES = 256 * 1024;

/**
 * A file decoded as text, with no byte-order mark and with `\n` for every line ending.
 * @typedef {object} TextFile
 * @property {string} sample The first chunk.
 * @property {() => AsyncGenerator<string>} readChunks Reads from the start of the file.
 */

async function* decodeFile(path, encoding) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const bytes of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (cause) {
    if (cause.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw cause;
    const advice =
      'Save it as UTF-8 CSV or GeoJSON, or name its encoding: --encoding windows-1252 or --encoding utf-16';
    throw new Error(`The file is not ${decoder.encoding.toUpperCase()} text. ${advice}`, { cause });
  }
}

async function* normalizeLineEndings(chunks) {
  let previousChunk = '';
  for await (const chunk of chunks) {
    const splitsCrLf = previousChunk.endsWith('\r') && chunk.startsWith('\n');
    yield chunk.slice(splitsCrLf ? 1 : 0).replace(/\r\n?/g, '\n');
    previousChunk = chunk;
  }
}

/**
 * Throws when `path` is not a file, is larger than LIMITS.venueFileBytes, or is empty.
 * @returns {Promise<TextFile>}
 */
export async function openTextFile(path, encoding = 'utf-8') {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new Error(`There is no readable file at ${resolve(path)}`);
  if (stats.size > LIMITS.venueFileBytes) {
    throw new Error(
      `The file is larger than the limit of ${LIMITS.venueFileBytes / 1024 ** 2} MB. Split it into parts.`,
    );
  }

  const readChunks = () => normalizeLineEndings(decodeFile(path, encoding));
  const chunks = readChunks();
  const { value: sample } = await chunks.next();
  await chunks.return();
  if (sample.trim() === '') throw new Error('The file is empty.');
  return { sample, readChunks };
}
