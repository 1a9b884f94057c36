// The signatures and field offsets of the ZIP specification (APPNOTE 4.3.12 and 4.3.16).
const END_RECORD = {signature: 0x06054b50, entryCount: 10, directoryOffset: 16, length: 22};
const DIRECTORY_ENTRY = {uncompressedSize: 24, variableFieldLengths: [28, 30, 32], length: 46};

/**
 * Returns the total bytes that the directory of a ZIP archive declares, and inflates nothing.
 * Throws RangeError when `archive` has no readable directory.
 */
export function getUncompressedSize(archive: Uint8Array): number {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  let endOffset = archive.length - END_RECORD.length;
  while (view.getUint32(endOffset, true) !== END_RECORD.signature) {
    endOffset -= 1;
  }
  const entryCount = view.getUint16(endOffset + END_RECORD.entryCount, true);
  let entryOffset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  let sizeBytes = 0;
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
    sizeBytes += view.getUint32(entryOffset + DIRECTORY_ENTRY.uncompressedSize, true);
    let entryLength = DIRECTORY_ENTRY.length;
    for (const fieldOffset of DIRECTORY_ENTRY.variableFieldLengths) {
      entryLength += view.getUint16(entryOffset + fieldOffset, true);
    }
    entryOffset += entryLength;
  }
  return sizeBytes;
}
