import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing, SharedFile } from '../types';
import { clearTemporaryFiles, deleteFile, prepareShareFile } from './temporaryFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };

async function shareFile(
  { fileName, mimeType }: SharedFile,
  writeContent: (file: File) => Promise<unknown> | void,
) {
  const file = prepareShareFile(fileName);
  try {
    await writeContent(file);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    deleteFile(file.uri);
    throw error;
  }
  // On Android the receiving app may read the file after `shareAsync` resolves, so the file stays
  // until the next share or `clearTemporaryFiles`.
  if (Platform.OS === 'ios') deleteFile(file.uri);
}

export const files: FileSharing = {
  shareText: ({ content, ...metadata }) => shareFile(metadata, (file) => file.write(content)),
  shareDownload: ({ url, headers, ...metadata }) =>
    shareFile(metadata, (file) => File.downloadFileAsync(url, file, { headers })),
  sharePdf: ({ fileName, html }) =>
    shareFile({ fileName, mimeType: 'application/pdf' }, async (file) => {
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
      await new File(uri).move(file);
    }),
  clearTemporaryFiles,
};
