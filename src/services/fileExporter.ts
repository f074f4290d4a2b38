import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface PdfDocument {
  /** It can use the font families Inter and Cinzel, which the exporter embeds. */
  html: string;
  /** Page size in whole points. */
  width: number;
  height: number;
}

/** Opens the system share sheet. A share that the user cancels resolves like any other. */
export interface FileExporter {
  shareImage: (viewRef: RefObject<View | null>) => Promise<void>;
  sharePdf: (pdfDocument: PdfDocument) => Promise<void>;
  deleteExportedFiles: () => Promise<void>;
}
