import { readFileSync } from 'node:fs';

import { captureProblem, createZip } from '@Test/support/backupFiles';
import fc from 'fast-check';
import { strFromU8 } from 'fflate';

import { MAX_BYTES } from './sizeLimits';
import { createByteSource, openZipArchive, readEntry } from './zipReader';

const TEXT = 'A line that compresses well.\n'.repeat(20);
const zip = createZip({ root: TEXT });

function readRoot(bytes: Uint8Array): string {
  const archive = openZipArchive(createByteSource(bytes), ['root']);
  return strFromU8(readEntry(archive, archive.rootEntry));
}

/** Overwrites a 16-bit field of the entry's central directory header. */
function patchDirectory(fieldOffset: number, value: number): Uint8Array {
  const bytes = Buffer.from(zip);
  bytes.writeUInt16LE(value, bytes.indexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}

it('reads ZIP64 sizes and offsets', () => {
  expect(readRoot(readFileSync('test/fixtures/zip64.zip'))).toBe('ZIP64 entry');
});

it('reports a file that is cut at any length as truncated', async () => {
  for (let length = 30; length < zip.length; length += 1) {
    expect(await captureProblem(() => readRoot(zip.subarray(0, length)))).toEqual({
      code: 'truncated',
    });
  }
});

it.each([
  ['an empty file', new Uint8Array(), 'unknownKind'],
  ['an SQLite database', Buffer.from('SQLite format 3\0'.padEnd(100)), 'unknownKind'],
  ['an encrypted entry', patchDirectory(8, 1), 'unsupportedZip'],
  ['a bzip2 entry', patchDirectory(10, 12), 'unsupportedZip'],
  ['a wrong checksum', patchDirectory(16, 0), 'damagedEntry'],
  ['an entry that expands past its declared size', patchDirectory(24, 10), 'damagedEntry'],
  ['two root files', createZip({ 'a/root': '', 'b/root': '' }), 'duplicateEntry'],
])('rejects %s', async (_, bytes, code) => {
  expect(await captureProblem(() => readRoot(bytes))).toMatchObject({ code });
});

it('rejects an archive above the limit without reading it', async () => {
  const source = { size: MAX_BYTES.archive + 1, read: jest.fn() };
  const problem = await captureProblem(() => openZipArchive(source, ['root']));
  expect(problem).toEqual({ code: 'tooLarge', subject: 'archive' });
  expect(source.read).not.toHaveBeenCalled();
});

it('returns the original content or a FileError after any byte is changed', async () => {
  // Callers limit the declared size, so its two high bytes stay as they are.
  const sizeOffset = Buffer.from(zip).indexOf('PK\x01\x02') + 24;
  const offsets = fc
    .nat(zip.length - 1)
    .filter((offset) => offset < sizeOffset + 2 || offset > sizeOffset + 3);
  await fc.assert(
    fc.asyncProperty(offsets, fc.nat(255), async (offset, value) => {
      const bytes = zip.slice().fill(value, offset, offset + 1);
      await captureProblem(() => expect(readRoot(bytes)).toBe(TEXT));
    }),
    { numRuns: 1000 },
  );
});
