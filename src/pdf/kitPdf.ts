import type { PdfDocument } from '@/services/fileExporter';
import type { KitContext } from '@/text/kit/kitContext';
import type { Kit } from '@/types/kit';
import { LOGO_SVG } from '@/utils/logoSvg';

import { renderConversationPage } from './conversationPage';
import { renderFiguresPage } from './figuresPage';
import { type Markup, renderHtml } from './markup';
import { calculatePageLayout } from './pageLayout';
import type { PaperSize } from './paperSize';
import { renderStyles } from './styles';

interface KitPdfOptions {
  decisionName: string;
  kit: Kit;
  context: KitContext;
  paperSize: PaperSize;
  createdAt: Date;
}

function renderPage(content: Markup, dateText: string, pageLabel: string): Markup {
  return renderHtml`<div class="page">
    <header>
      ${{ source: LOGO_SVG }}
      <span class="wordmark">Wagedial</span>
      <span>Private Decision Kit · ${dateText}</span>
    </header>
    <main>${content}</main>
    <footer>
      <span>An illustrative estimate. Not financial, tax, legal or employment advice.</span>
      <span>${pageLabel}</span>
    </footer>
  </div>`;
}

/** Requires a `kit` for which `getExportError` returns nothing. */
export function createKitPdf(options: KitPdfOptions): PdfDocument {
  const { decisionName, kit, context, paperSize, createdAt } = options;
  const layout = calculatePageLayout(paperSize);
  const dateText = createdAt.toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const contents = [
    renderFiguresPage(context, decisionName, layout),
    renderConversationPage(context, kit, layout),
  ];
  const pages = contents.map((content, index) =>
    renderPage(content, dateText, `Page ${index + 1} of ${contents.length}`),
  );
  const { source } = renderHtml`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${layout.width}" />
        <title>Wagedial Decision Kit</title>
        ${renderStyles(layout)}
      </head>
      <body>
        ${pages}
      </body>
    </html>`;
  return { html: source, ...paperSize };
}
