import type { FileSharing } from '../../src/device/types';
import { type FakeDeviceControls, IS_BROWSER, type SharedFileRecord } from './state';

async function loadBlob({ url, headers, content = '', mimeType }: SharedFileRecord) {
  if (!url) return new Blob([content], { type: mimeType });
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Download of ${url} failed with status ${response.status}`);
  return response.blob();
}

async function downloadInBrowser(file: SharedFileRecord) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await loadBlob(file));
  // The fake has no PDF renderer, so it saves the printable HTML.
  link.download = file.fileName.replace(/\.pdf$/, '.html');
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createFakeFiles(controls: FakeDeviceControls): FileSharing {
  async function shareFile(file: SharedFileRecord) {
    if (IS_BROWSER) await downloadInBrowser(file);
    controls.sharedFiles.push(file);
  }
  return {
    shareText: shareFile,
    shareDownload: shareFile,
    sharePdf: ({ fileName, html }) =>
      shareFile({ fileName, mimeType: 'application/pdf', content: html }),
    clearTemporaryFiles: () => undefined,
  };
}
