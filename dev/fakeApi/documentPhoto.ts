const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/wAALCAAFAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AVf/Z';

/** A plain grey JPEG, served in place of every uploaded photo. */
export function createDocumentPhoto(): ArrayBuffer {
  return Uint8Array.from(atob(JPEG_BASE64), (character) => character.charCodeAt(0)).buffer;
}
