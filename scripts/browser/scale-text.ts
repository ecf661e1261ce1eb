import type { Page } from 'playwright-core';

interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/**
 * Enlarges the text as a phone's text size setting does. react-native-web drops the props that cap
 * the scale, so they are read from the React components above each element.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const MAX_WRAPPER_DEPTH = 7;
    const getScale = (element: HTMLElement): number => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
      let fiber = Reflect.get(element, fiberKey) as Fiber | null;
      let cappedScale = scale;
      for (let depth = 0; fiber && depth < MAX_WRAPPER_DEPTH; depth++, fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        cappedScale = Math.min(cappedScale, fiber.memoizedProps?.maxFontSizeMultiplier || scale);
      }
      return cappedScale;
    };
    document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])').forEach((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.lineHeight = `${parseFloat(lineHeight) * getScale(element)}px`;
      element.style.fontSize = `${parseFloat(fontSize) * getScale(element)}px`;
    });
  }, fontScale);
}
