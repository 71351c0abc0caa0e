import { Inflate, ZipPassThrough } from 'fflate';

import type { ByteSource } from './backupServices';
import { FileError } from './fileError';
import { getDataOffset, listZipEntries, type ZipEntry } from './zipDirectory';

/** DEFLATE expands at most 1,032 times, so this also bounds the output of one step. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;
const STORED_CHUNK_BYTES = 256 * 1024;
const MACOS_METADATA_PATTERN = /(^|\/)__MACOSX\//;

export interface ZipArchive {
  source: ByteSource;
  /** By name, relative to the directory that holds the root file. */
  entries: Map<string, ZipEntry>;
  rootEntry: ZipEntry;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: (offset, length) => bytes.subarray(offset, offset + length) };
}

/**
 * Opens the directory that holds one of `rootFileNames`, at any depth: a user who unzips an archive
 * and zips it again usually adds an enclosing directory.
 */
export function openZipArchive(source: ByteSource, rootFileNames: readonly string[]): ZipArchive {
  const allEntries = listZipEntries(source).filter(
    ({ name }) => !MACOS_METADATA_PATTERN.test(name),
  );
  const getFileName = ({ name }: ZipEntry) => name.slice(name.lastIndexOf('/') + 1);
  const [root, secondRoot] = allEntries.filter((entry) =>
    rootFileNames.includes(getFileName(entry)),
  );
  if (!root) throw new FileError({ code: 'unknownKind' });
  if (secondRoot) throw new FileError({ code: 'duplicateEntry', entryName: secondRoot.name });

  const prefix = root.name.slice(0, -getFileName(root).length);
  const removePrefix = (entry: ZipEntry) => ({ ...entry, name: entry.name.slice(prefix.length) });
  const entries = allEntries.filter(({ name }) => name.startsWith(prefix)).map(removePrefix);
  return {
    source,
    entries: new Map(entries.map((entry) => [entry.name, entry])),
    rootEntry: removePrefix(root),
  };
}

function* decompressEntry(source: ByteSource, entry: ZipEntry): Generator<Uint8Array> {
  const chunkBytes = entry.isDeflated ? DEFLATED_CHUNK_BYTES : STORED_CHUNK_BYTES;
  const start = getDataOffset(source, entry);
  const end = Math.min(start + entry.compressedSize, source.size);
  const output: Uint8Array[] = [];
  const inflater = entry.isDeflated ? new Inflate((chunk) => output.push(chunk)) : null;

  for (let offset = start; offset < end; offset += chunkBytes) {
    const chunk = source.read(offset, Math.min(chunkBytes, end - offset));
    try {
      if (inflater) inflater.push(chunk, offset + chunkBytes >= end);
      else output.push(chunk);
    } catch (cause) {
      throw new FileError({ code: 'damagedEntry', entryName: entry.name }, { cause });
    }
    yield* output.splice(0);
  }
}

/** Never yields more than `entry.size` bytes, and throws after the last chunk on a CRC mismatch. */
export function* readEntryChunks({ source }: ZipArchive, entry: ZipEntry): Generator<Uint8Array> {
  // fflate exposes its CRC-32 only through this class.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;
  for (const chunk of decompressEntry(source, entry)) {
    checksum.push(chunk);
    if (checksum.size > entry.size) break;
    yield chunk;
  }
  checksum.push(new Uint8Array(), true);
  if (checksum.size !== entry.size || checksum.crc >>> 0 !== entry.crc) {
    throw new FileError({ code: 'damagedEntry', entryName: entry.name });
  }
}

/** The caller checks `entry.size` against its limit first. */
export function readEntry(archive: ZipArchive, entry: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(entry.size);
  let offset = 0;
  for (const chunk of readEntryChunks(archive, entry)) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
