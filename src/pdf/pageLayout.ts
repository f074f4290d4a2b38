import type { PaperSize } from './paperSize';

/**
 * Chromium, on Android, prints 4/3 CSS pixels per point. WebKit, on iOS, starts at 1.25 and shrinks
 * a wider document to the paper's width. A page of fixed width thus has one scale on both.
 */
const PIXELS_PER_POINT = 4 / 3;
/** A page that fills the paper exactly can add a blank one. */
const PAGE_HEIGHT_SLACK = 12;

export const PAGE_MARGIN = { top: 32, side: 52, bottom: 22 };
export const HEADER_HEIGHT = 46;
export const FOOTER_HEIGHT = 26;
export const CONTENT_PADDING = 14;

/** In CSS pixels. The content area lies between the header and the footer. */
export interface PageLayout {
  width: number;
  height: number;
  contentWidth: number;
  contentHeight: number;
}

export function calculatePageLayout(paperSize: PaperSize): PageLayout {
  const width = Math.floor(paperSize.width * PIXELS_PER_POINT);
  const height = Math.floor(paperSize.height * PIXELS_PER_POINT) - PAGE_HEIGHT_SLACK;
  const frameHeight = PAGE_MARGIN.top + HEADER_HEIGHT + FOOTER_HEIGHT + PAGE_MARGIN.bottom;
  return {
    width,
    height,
    contentWidth: width - 2 * PAGE_MARGIN.side,
    contentHeight: height - frameHeight - 2 * CONTENT_PADDING,
  };
}
