import type { Page } from '@playwright/test';
import tokens from '@/tailwind.tokens.json' with { type: 'json' };

/** Imitates the system's text size setting, which scales text and nothing else. */
export async function applyTextScale(page: Page, scale: number): Promise<void> {
  const rules = Object.entries(tokens.fontSize).map(([name, token]) => {
    const [fontSize, lineHeight] = [token].flat();
    const scaledLineHeight = lineHeight ? `calc(${lineHeight} * ${scale})` : 'normal';
    return `.text-${name} { font-size: calc(${fontSize} * ${scale}) !important; line-height: ${scaledLineHeight} !important; }`;
  });
  await page.addStyleTag({ content: rules.join('\n') });
}

/** Lists the texts of the focused screen that cross the viewport's sides or overflow their box. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]:not(input, textarea, [aria-hidden="true"] *)')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
        const isOverflowing = !hasEllipsis && element.scrollWidth > element.clientWidth + 1;
        return width > 0 && (left < -1 || right > innerWidth + 1 || isOverflowing);
      })
      .map((element) => element.textContent),
  );
}
