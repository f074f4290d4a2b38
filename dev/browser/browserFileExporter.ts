import type { FileExporter } from '@/services/fileExporter';
import { embedFonts } from '@/services/pdfFonts';
import { captureRef } from 'react-native-view-shot';

const PRINT_FRAME_ID = 'print-frame';

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Downloads an image, and opens the browser's print dialog for a PDF. */
export const browserFileExporter: FileExporter = {
  async shareImage(viewRef) {
    const link = document.createElement('a');
    link.href = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
    link.download = 'Wagedial.png';
    link.click();
  },

  async sharePdf({ html }) {
    removePrintFrame();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.style.cssText = 'position: fixed; visibility: hidden';
    frame.srcdoc = await embedFonts(html, async ({ uri }) => uri);
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },

  async deleteExportedFiles() {
    removePrintFrame();
  },
};
