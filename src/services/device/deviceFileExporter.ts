import type { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { FileExporter } from '@/services/fileExporter';
import { embedFonts } from '@/services/pdfFonts';

/** Without it, Android's web view applies the system text size, which overflows a fixed page. */
const PDF_TEXT_ZOOM_PERCENT = 100;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Returns the file's URI. File names are fixed, so that they reveal nothing about the content. */
function writeExportedFile(fileName: string, base64: string): string {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}

/** The print web view on iOS cannot load local files, so a font is passed as a data URL. */
async function readFontAsDataUrl(asset: Asset): Promise<string> {
  const { localUri, name } = await asset.downloadAsync();
  if (localUri === null) throw new Error(`localUri is null for font asset name=${name}`);
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

export const deviceFileExporter: FileExporter = {
  async shareImage(viewRef) {
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const uri = writeExportedFile('Wagedial.png', base64);
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async sharePdf({ html, width, height }) {
    const printedFile = await printToFileAsync({
      html: await embedFonts(html, readFontAsDataUrl),
      width,
      height,
      textZoom: PDF_TEXT_ZOOM_PERCENT,
      base64: true,
    });
    // Expo Go on Android prints outside the project's sandbox, so the file cannot be moved.
    const temporaryFile = new File(printedFile.uri);
    if (temporaryFile.exists) temporaryFile.delete();
    if (printedFile.base64 === undefined) throw new Error('printToFileAsync returned no base64');
    const uri = writeExportedFile('Wagedial-Decision-Kit.pdf', printedFile.base64);
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async deleteExportedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
