import { Platform } from 'react-native';

import { files } from './files';

const mockDisk = new Map<string, string>();
const mockShare = jest.fn();
const mockDownload = jest.fn();

jest.mock('expo-sharing', () => ({
  shareAsync: async (uri: string) => mockShare(uri, mockDisk.get(uri)),
}));
jest.mock('expo-print', () => ({
  async printToFileAsync({ html }: { html: string }) {
    mockDisk.set('cache/Print/random.pdf', `PDF of ${html}`);
    return { uri: 'cache/Print/random.pdf' };
  },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: (string | Entry)[]) {
      this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    static async downloadFileAsync(url: string, file: Entry, options: object) {
      file.write('downloaded');
      await mockDownload(url, options);
    }
    get paths() {
      return [...mockDisk.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.paths.length > 0;
    }
    create() {}
    write(content = '') {
      mockDisk.set(this.uri, content);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      this.paths.forEach((path) => mockDisk.delete(path));
    }
    async move(destination: Entry) {
      destination.write(mockDisk.get(this.uri));
      this.delete();
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

const CSV = { fileName: 'cards.csv', mimeType: 'text/csv' } as const;
const DOWNLOAD = {
  ...CSV,
  url: 'https://api.example/a.csv',
  headers: { Authorization: 'Bearer t' },
};

beforeEach(() => {
  mockDisk.clear();
  mockShare.mockReset();
  mockDownload.mockReset();
});

test('shares text as a named file', async () => {
  await files.shareText({ ...CSV, content: 'a,b' });

  expect(mockShare).toHaveBeenCalledWith('cache/Share/cards.csv', 'a,b');
});

test('keeps path separators out of the file name', async () => {
  await files.shareText({ ...CSV, fileName: 'Brașov / Bar #1.csv', content: '' });

  expect(mockShare).toHaveBeenCalledWith('cache/Share/Brașov-Bar-1.csv', '');
});

test('shares HTML as a named PDF', async () => {
  await files.sharePdf({ fileName: 'labels.pdf', html: 'labels' });

  expect(mockShare).toHaveBeenCalledWith('cache/Share/labels.pdf', 'PDF of labels');
});

test('downloads with the given headers', async () => {
  await files.shareDownload(DOWNLOAD);

  expect(mockDownload).toHaveBeenCalledWith(DOWNLOAD.url, { headers: DOWNLOAD.headers });
});

test('deletes the partial file of a failed download', async () => {
  mockDownload.mockRejectedValue(new Error('Connection lost'));

  await expect(files.shareDownload(DOWNLOAD)).rejects.toThrow('Connection lost');
  expect(mockDisk.size).toBe(0);
});

test('keeps no shared file on iOS and only the latest on Android', async () => {
  await files.sharePdf({ fileName: 'labels.pdf', html: 'labels' });
  await files.shareText({ ...CSV, content: 'a,b' });

  expect([...mockDisk.keys()]).toEqual(Platform.OS === 'ios' ? [] : ['cache/Share/cards.csv']);
});

test('clearTemporaryFiles deletes shared files and picked photos only', () => {
  for (const path of ['Share/cards.csv', 'ImageManipulator/photo.jpg', 'fonts/font.ttf']) {
    mockDisk.set(`cache/${path}`, '');
  }

  files.clearTemporaryFiles();

  expect([...mockDisk.keys()]).toEqual(['cache/fonts/font.ttf']);
});
