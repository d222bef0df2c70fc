/** Keeps the argument list of `String.fromCharCode` below the engine's limit. */
const CHUNK_LENGTH = 8_192;

export function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return btoa(binaryText);
}
