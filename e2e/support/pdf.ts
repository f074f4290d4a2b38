import { type Page, test } from '@playwright/test';

import { getButton } from './app';

const POINTS_PER_INCH = 72;

/** Lists the elements whose content exceeds their box, which a page would clip or overprint. */
function findOverflows(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('.page, main, section, article, li, p, h1')]
      .filter(
        (element) =>
          element.scrollHeight > element.clientHeight + 1 ||
          element.scrollWidth > element.clientWidth + 1,
      )
      .map(
        ({ tagName, scrollHeight, clientHeight, textContent }) =>
          `${tagName} ${scrollHeight}/${clientHeight}: ${textContent.trim().slice(0, 40)}`,
      ),
  );
}

async function readPageTexts(pdfBytes: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    pageTexts.push(items.map((item) => ('str' in item ? item.str : '')).join(''));
  }
  return pageTexts;
}

/**
 * Presses Export PDF on Kit Detail, and prints the exported HTML to kit.pdf in the test's output
 * directory. `paperSize` is in points.
 */
export async function exportKitPdf(page: Page, paperSize: { width: number; height: number }) {
  await getButton(page, 'Export PDF').click();
  const html = await page.locator('iframe#print-frame').getAttribute('srcdoc');
  await page.setContent(html ?? '');
  await page.evaluate(() => document.fonts.ready);
  const pdfBytes = await page.pdf({
    path: test.info().outputPath('kit.pdf'),
    width: `${paperSize.width / POINTS_PER_INCH}in`,
    height: `${paperSize.height / POINTS_PER_INCH}in`,
  });
  return {
    pageTexts: await readPageTexts(pdfBytes),
    overflows: await findOverflows(page),
    fontNames: pdfBytes.toString('latin1').match(/(?<=\/FontName \/\w+\+)[\w-]+/g),
  };
}
