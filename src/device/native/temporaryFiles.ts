import { Directory, File, Paths } from 'expo-file-system';

const SHARE_DIRECTORY_NAME = 'Share';
/** Cache directories of expo-print, expo-image-picker and expo-image-manipulator. */
const LIBRARY_DIRECTORY_NAMES = ['Print', 'ImagePicker', 'ImageManipulator'];

function deleteEntry(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export function deleteFile(uri: string): void {
  deleteEntry(new File(uri));
}

/** Returns the path for a file to share, after deleting the previously shared file. */
export function prepareShareFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  deleteEntry(directory);
  directory.create();
  // `fileName` may contain a venue's name, and becomes a segment of a file URI.
  return new File(directory, fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
}

export function clearTemporaryFiles(): void {
  for (const name of [SHARE_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    deleteEntry(new Directory(Paths.cache, name));
  }
}
