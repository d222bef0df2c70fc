import { encodeBase64 } from './base64';

test('a megabyte of every byte value survives a round trip', () => {
  const bytes = Uint8Array.from({ length: 1_000_001 }, (_value, index) => index % 256);

  const decoded = atob(encodeBase64(bytes));

  expect(decoded).toHaveLength(bytes.length);
  expect(bytes.every((byte, index) => decoded.charCodeAt(index) === byte)).toBe(true);
});
