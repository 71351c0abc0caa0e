import { strFromU8 } from 'fflate';

import type { ByteSource } from './backupServices';
import { FileError } from './fileError';
import { assertWithinLimit, MEGABYTE } from './sizeLimits';

// Record layouts are those of PKWARE's APPNOTE.TXT, section 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * MEGABYTE;
const ENCRYPTED_FLAG = 1;
const METHOD = { stored: 0, deflated: 8 };

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecord(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  const isInside = offset >= 0 && offset + record.length <= view.byteLength;
  return isInside && view.getUint32(offset, true) === record.signature;
}

function readUint64(view: DataView, offset: number): number {
  if (offset + 8 > view.byteLength) throw new FileError({ code: 'truncated' });
  return Number(view.getBigUint64(offset, true));
}

/** Empty for an offset outside the file, which a native file handle can fail to seek to. */
function readRecord(source: ByteSource, offset: number, length: number): DataView {
  return createView(offset < source.size ? source.read(offset, length) : new Uint8Array());
}

function readZip64EndRecord(source: ByteSource, endRecordOffset: number) {
  const record = readRecord(source, endRecordOffset, ZIP64_END_RECORD_LENGTH);
  return { length: readUint64(record, 40), offset: readUint64(record, 48), endRecordOffset };
}

/** A field that holds the marker continues in the ZIP64 extra field, in this order. */
function applyZip64Fields(entry: ZipEntry, extra: DataView): void {
  let offset = 0;
  while (offset + 4 <= extra.byteLength && extra.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + extra.getUint16(offset + 2, true);
  }
  (['size', 'compressedSize', 'headerOffset'] as const)
    .filter((field) => entry[field] === ZIP64_MARKER)
    .forEach((field, index) => {
      entry[field] = readUint64(extra, offset + 4 + index * 8);
    });
}

function locateDirectory(source: ByteSource): { offset: number; length: number } {
  const tailOffset = Math.max(0, source.size - END_RECORD.length - MAX_COMMENT_LENGTH);
  const tail = readRecord(source, tailOffset, source.size - tailOffset);
  for (let index = tail.byteLength - END_RECORD.length; index >= 0; index -= 1) {
    if (!hasRecord(tail, index, END_RECORD)) continue;
    const locatorIndex = index - ZIP64_LOCATOR.length;
    const { offset, length, endRecordOffset } = hasRecord(tail, locatorIndex, ZIP64_LOCATOR)
      ? readZip64EndRecord(source, readUint64(tail, locatorIndex + 8))
      : {
          length: tail.getUint32(index + 12, true),
          offset: tail.getUint32(index + 16, true),
          endRecordOffset: tailOffset + index,
        };
    // A photo can contain the signature, but the real record directly follows the directory.
    if (offset + length === endRecordOffset) return { offset, length };
  }
  const startsAsZip = hasRecord(readRecord(source, 0, LOCAL_HEADER.length), 0, LOCAL_HEADER);
  throw new FileError({ code: startsAsZip ? 'truncated' : 'unknownKind' });
}

function parseDirectoryHeader(directory: Uint8Array, offset: number) {
  const view = createView(directory);
  if (!hasRecord(view, offset, DIRECTORY_HEADER)) throw new FileError({ code: 'truncated' });
  const readUint16 = (fieldOffset: number) => view.getUint16(offset + fieldOffset, true);
  const readUint32 = (fieldOffset: number) => view.getUint32(offset + fieldOffset, true);

  const method = readUint16(10);
  const nameOffset = offset + DIRECTORY_HEADER.length;
  const nameEnd = nameOffset + readUint16(28);
  const entry: ZipEntry = {
    // Windows PowerShell writes backslashes.
    name: strFromU8(directory.subarray(nameOffset, nameEnd)).replaceAll('\\', '/'),
    isDeflated: method === METHOD.deflated,
    crc: readUint32(16),
    compressedSize: readUint32(20),
    size: readUint32(24),
    headerOffset: readUint32(42),
  };
  const isEncrypted = (readUint16(8) & ENCRYPTED_FLAG) !== 0;
  if (isEncrypted || !Object.values(METHOD).includes(method)) {
    throw new FileError({ code: 'unsupportedZip' });
  }
  const extraEnd = nameEnd + readUint16(30);
  applyZip64Fields(entry, createView(directory.subarray(nameEnd, extraEnd)));
  return { entry, nextOffset: extraEnd + readUint16(32) };
}

/**
 * Reads the central directory. fflate cannot do this for a large file: `unzipSync` needs the whole
 * archive in memory, and `Unzip` finds the end of a streamed entry by scanning for a signature,
 * which the bytes of a photo can contain.
 */
export function listZipEntries(source: ByteSource): ZipEntry[] {
  assertWithinLimit('archive', source.size);
  const { offset, length } = locateDirectory(source);
  if (length > MAX_DIRECTORY_BYTES) throw new FileError({ code: 'unsupportedZip' });
  const directory = source.read(offset, length);
  const entries: ZipEntry[] = [];
  for (let headerOffset = 0; headerOffset < length;) {
    const { entry, nextOffset } = parseDirectoryHeader(directory, headerOffset);
    entries.push(entry);
    headerOffset = nextOffset;
  }
  return entries;
}

export function getDataOffset(source: ByteSource, { name, headerOffset }: ZipEntry): number {
  const header = readRecord(source, headerOffset, LOCAL_HEADER.length);
  if (!hasRecord(header, 0, LOCAL_HEADER)) {
    throw new FileError({ code: 'damagedEntry', entryName: name });
  }
  const variableLength = header.getUint16(26, true) + header.getUint16(28, true);
  return headerOffset + LOCAL_HEADER.length + variableLength;
}
