import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Makes the app read `fontScale` as the system text size at the next viewport change. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    document.documentElement.style.fontSize = `${scale * 100}%`;
  }, fontScale);
}

/**
 * Returns CSS that enlarges the rendered text as a phone would. react-native-web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from the React tree.
 */
export function buildScaledTextCss(page: Page, fontScale: number): Promise<string> {
  return page.evaluate((systemScale) => {
    function getTextScale(element: Element) {
      const [, elementFiber] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (let fiber: ReactFiber | null = elementFiber; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(systemScale, maxFontSizeMultiplier);
      }
      return systemScale;
    }

    const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea');
    return [...elements]
      .map((element, index) => {
        const scale = getTextScale(element);
        if (scale === 1) return '';
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.textIndex = String(index);
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${scale}) !important;
          line-height: calc(${lineHeight} * ${scale}) !important;
        }`;
      })
      .join('\n');
  }, fontScale);
}
