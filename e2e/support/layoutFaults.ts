import type { Page } from '@playwright/test';

/** Lists clipped figures, text beyond the screen's edge and touch targets under 44 points. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const MIN_TOUCH_TARGET = 43.5;
    const CONTROLS = 'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const faults: string[] = [];

    function findVisibleElements(selector: string) {
      return [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );
    }

    function isInHorizontalScroller(element: HTMLElement | null): boolean {
      if (element === null) return false;
      return (
        getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement)
      );
    }

    for (const element of findVisibleElements('div[dir="auto"], input')) {
      const text = element instanceof HTMLInputElement ? element.value : element.innerText;
      const { left, right } = element.getBoundingClientRect();
      // A long name may end in an ellipsis; a figure may not.
      const isFigure = /\d/.test(text) && !/\p{L}{6}/u.test(text);
      if (isFigure && element.scrollWidth > element.clientWidth + 1) {
        faults.push(`clipped figure: ${text}`);
      }
      if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element)) {
        faults.push(`text beyond the screen: ${text}`);
      }
    }

    for (const control of findVisibleElements(CONTROLS)) {
      // The whole box around a text input takes the press.
      const { offsetWidth, offsetHeight } =
        control instanceof HTMLInputElement ? control.parentElement! : control;
      if (Math.min(offsetWidth, offsetHeight) < MIN_TOUCH_TARGET) {
        faults.push(`touch target of ${offsetWidth} × ${offsetHeight}: ${control.ariaLabel}`);
      }
    }
    return faults;
  });
}
