import { useLocales } from 'expo-localization';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { getExportError } from '@/forms/kitTextLimits';
import { useUnmaskedFormatter } from '@/hooks/useFormatter';
import { createKitPdf } from '@/pdf/kitPdf';
import { getPaperSize } from '@/pdf/paperSize';
import { useServices } from '@/providers/servicesContext';
import { playHaptic } from '@/services/haptics';
import type { KitContext } from '@/text/kit/kitContext';
import type { Kit } from '@/types/kit';

interface ExportPdfButtonProps {
  decisionName: string;
  kit: Kit;
  context: KitContext;
}

function showExportFailure(title: string, message: string): void {
  playHaptic('warning');
  showToast({ tone: 'negative', icon: CircleAlert, title, message });
}

export function ExportPdfButton({
  decisionName,
  kit,
  context,
}: ExportPdfButtonProps): ReactElement {
  const { fileExporter } = useServices();
  const formatter = useUnmaskedFormatter();
  const [{ regionCode }] = useLocales();
  const [isExporting, setIsExporting] = useState(false);

  async function exportPdf(): Promise<void> {
    const pdfDocument = createKitPdf({
      decisionName,
      kit,
      context: { ...context, formatter },
      paperSize: getPaperSize(regionCode),
      createdAt: new Date(),
    });
    setIsExporting(true);
    try {
      await fileExporter.sharePdf(pdfDocument);
      playHaptic('success');
    } catch {
      showExportFailure('The PDF could not be made', 'Check your free storage and try again.');
    } finally {
      setIsExporting(false);
    }
  }

  function handlePress(): void {
    Keyboard.dismiss();
    const exportError = getExportError(kit);
    if (exportError === undefined) void exportPdf();
    else showExportFailure(exportError, 'Shorten the text marked in red, then export again.');
  }

  return (
    <Button label="Export PDF" icon={FileDown} isLoading={isExporting} onPress={handlePress} />
  );
}
