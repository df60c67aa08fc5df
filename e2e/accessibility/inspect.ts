import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { settle } from '../support/settle';

const SIZES = [
  { width: 1280, height: 800, text: 100 },
  { width: 320, height: 568, text: 100 },
  { width: 320, height: 640, text: 200 },
  { width: 390, height: 844, text: 100 },
];
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. What spills, is cut off, is too small to tap, or was never worded. */
function layoutFaults() {
  const faults = new Set<string>();
  const say = (what: string, element: Element) =>
    faults.add(
      `${what}: ${(element.ariaLabel || element.textContent || element.tagName).slice(0, 50)}`,
    );
  const CONTROL =
    'input, textarea, button, [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;

  for (const element of front.querySelectorAll('*')) {
    if (!(element instanceof HTMLElement)) continue;
    if (!element.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    const box = element.getBoundingClientRect();
    const style = getComputedStyle(element);
    const text = [...element.childNodes]
      .map((node) => (node.nodeType === Node.TEXT_NODE ? node.textContent : ''))
      .join('')
      .trim();
    if (
      /\{\{|^(?!eGFR$)[a-z]+[A-Z]\w*$|^(error|issue)\.\w+$|\b(undefined|NaN)\b/.test(
        element.ariaLabel ?? text,
      )
    )
      say('not worded', element);
    if (element.matches(CONTROL) && (box.width < 43.5 || box.height < 43.5))
      say('under 44 px', element);
    if (/auto|scroll/.test(style.overflowY) && element.tagName === 'DIV')
      if (box.height < Math.min(150, element.scrollHeight - 1)) say('no room to scroll', element);
    if (style.display === 'inline' || !(text || element.matches(CONTROL))) continue;

    const shortened = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
    if (text && !shortened && element.tagName !== 'TEXTAREA') {
      if (element.scrollWidth > element.clientWidth + 1) say('spills', element);
      const em = parseFloat(style.fontSize);
      if (/^[a-z\d%]{2,12}$/i.test(text) && box.height > 2 * em) say('broken word', element);
      if (text.length > 3 && box.width < 2.5 * em && box.height > 3.5 * em)
        say('squeezed', element);
    }
    // Up to whatever scrolls, each box must hold it.
    let scrollsDown = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(parent);
      if (/auto|scroll/.test(overflowX) || parent.matches('[aria-hidden=true]')) break;
      if (display === 'contents') continue;
      scrollsDown ||= /auto|scroll/.test(overflowY);
      const outer = parent.getBoundingClientRect();
      if (box.right > outer.right + 1 || box.left < outer.left - 1) say('too wide', element);
      if (!scrollsDown && (box.bottom > outer.bottom + 1 || box.top < outer.top - 1))
        say('too tall', element);
      if (style.position === 'fixed' || getComputedStyle(parent).position === 'fixed') break;
    }
  }
  return [...faults];
}

export async function resize(page: Page, { width, height, text }: (typeof SIZES)[number]) {
  // The browser's own font size setting, which the app follows as it does a phone's font scale.
  await page.evaluate((size) => (document.documentElement.style.fontSize = `${size}%`), text);
  await page.setViewportSize({ width, height });
  await settle(page, 2);
}

async function axeFaults(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
    // Axe cannot judge contrast on a gradient. Without it, the page's own colour shows.
    const content = '[style*=linear-gradient] { background-image: none !important }';
    await page.addStyleTag({ content });
  }
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
  }, WCAG_AA);
}

/** Everything wrong with what is on the screen, at each size. It ends at a phone's size. */
export async function inspect(page: Page) {
  const faults: string[] = [];
  for (const size of SIZES) {
    await resize(page, size);
    let found = await page.evaluate(layoutFaults);
    // Lists and charts measure themselves after a resize, so only a fault that stays is one.
    for (let look = 0; look < 3 && found.length > 0; look++) {
      await settle(page, 10);
      found = await page.evaluate(layoutFaults);
    }
    faults.push(...found.map((fault) => `${size.width} px, ${size.text}% text, ${fault}`));
  }
  return [...faults, ...(await axeFaults(page))];
}
