import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { deviceFileExporter } from '@/services/device/deviceFileExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockFontFile.uri }) }) },
}));

const A4_DOCUMENT = {
  html: '<html><head></head><body>$& plan</body></html>',
  width: 595,
  height: 842,
};
const mockFontFile = new File(Paths.cache, 'font.ttf');
const exportDirectory = new Directory(Paths.cache, 'exports');

function writeTemporaryFile(fileName: string, content: string) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file.uri;
}

async function sharePdfWithContent(content: string) {
  const uri = writeTemporaryFile('printed.pdf', content);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 2, base64: btoa(content) });
  await deviceFileExporter.sharePdf(A4_DOCUMENT);
}

beforeEach(() => mockFontFile.write('font'));

test('a PDF is printed at its paper size, whatever the system text size', async () => {
  await sharePdfWithContent('pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
});

test('the printed HTML contains the three fonts as data URLs', async () => {
  await sharePdfWithContent('pdf');

  const printedHtml = jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html;
  expect(printedHtml?.match(/url\("data:font\/ttf;base64,Zm9udA=="\)/g)).toHaveLength(3);
});

test('a PDF is shared from the cache directory under a fixed name', async () => {
  await sharePdfWithContent('pdf');

  expect(shareAsync).toHaveBeenCalledWith(
    new File(exportDirectory, 'Wagedial-Decision-Kit.pdf').uri,
    {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    },
  );
});

test('a second PDF replaces the first', async () => {
  await sharePdfWithContent('first');
  await sharePdfWithContent('second');

  expect(await new File(exportDirectory, 'Wagedial-Decision-Kit.pdf').text()).toBe('second');
});

test('a print failure rejects without opening the share sheet', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('No space left on device'));

  await expect(deviceFileExporter.sharePdf(A4_DOCUMENT)).rejects.toThrow('No space left');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('an image is shared from the cache directory under a fixed name', async () => {
  jest.mocked(captureRef).mockResolvedValue(btoa('png'));

  await deviceFileExporter.shareImage({ current: null });

  expect(shareAsync).toHaveBeenCalledWith(new File(exportDirectory, 'Wagedial.png').uri, {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('deleting exported files leaves neither the export nor its temporary file', async () => {
  await sharePdfWithContent('pdf');

  await deviceFileExporter.deleteExportedFiles();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['font.ttf']);
});

test('deleting exported files succeeds when there are none', async () => {
  await deviceFileExporter.deleteExportedFiles();

  await expect(deviceFileExporter.deleteExportedFiles()).resolves.toBeUndefined();
});
