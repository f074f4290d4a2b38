import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { FileExporter } from '../fileExporter';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Returns the new URI. File names are fixed, so that they reveal nothing about the content. */
async function moveToExportDirectory(sourceUri: string, fileName: string): Promise<string> {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const destination = new File(directory, fileName);
  await new File(sourceUri).move(destination, { overwrite: true });
  return destination.uri;
}

export const deviceFileExporter: FileExporter = {
  async shareImage(viewRef) {
    const capturedUri = await captureRef(viewRef, { format: 'png' });
    const uri = await moveToExportDirectory(capturedUri, 'Wagedial.png');
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async sharePdf(pdfDocument) {
    const printedFile = await printToFileAsync(pdfDocument);
    const uri = await moveToExportDirectory(printedFile.uri, 'Wagedial-Decision-Kit.pdf');
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async deleteExportedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
