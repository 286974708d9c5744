import type { Page } from '@playwright/test';

/**
 * Does what a phone's "larger text" setting does: type grows and the layout
 * does not. The browser ignores the props that limit it, so they are read here.
 */
export function enlargeText(page: Page, scale: number) {
  return page.addInitScript(scale => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const scaled = rule.replace(
        /(font-size|line-height):([\d.]+px)/g,
        `$1:calc($2 * var(--text-scale, ${scale}))`
      );
      return insertRule.call(this, scaled, index);
    };

    function limitOf(element) {
      const key = Object.keys(element).find(k => k.startsWith('__reactFiber'));
      let fiber = element[key]?.return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
    }
    new MutationObserver(() => {
      for (const element of document.querySelectorAll('[dir], input')) {
        const limit = limitOf(element);
        if (limit < scale) element.style.setProperty('--text-scale', limit);
      }
    }).observe(document, { childList: true, subtree: true });
  }, scale);
}

/** Text that a box or the screen's edge cuts, and words split for want of room. */
export function cutText(page: Page) {
  return page.evaluate(() => {
    function faultOf(node, lines) {
      // Shortened on purpose, with the whole text a tap away.
      const { textOverflow } = getComputedStyle(
        node.parentElement.closest('div') ?? node.parentElement
      );
      if (textOverflow === 'ellipsis' && !node.parentElement.closest('h1'))
        return;
      if (new Set(lines.map(line => line.top)).size > 1) return 'split';
      for (const line of lines) {
        let scrolls = false;
        for (let box = node.parentElement; box; box = box.parentElement) {
          const style = getComputedStyle(box);
          if (style.overflowX === 'auto') return;
          scrolls ||= style.overflowY === 'auto';
          if (style.display === 'inline' || style.display === 'contents')
            continue;
          const edge = box.getBoundingClientRect();
          if (!edge.width) continue;
          if (line.left < edge.left - 1 || line.right > edge.right + 1)
            return 'too wide';
          const middle = (line.top + line.bottom) / 2;
          const margin = line.height / 4;
          if (
            !scrolls &&
            (middle - margin < edge.top || middle + margin > edge.bottom)
          )
            return 'too tall';
        }
      }
    }

    const faults = [];
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT
    );
    while (texts.nextNode()) {
      const node = texts.currentNode;
      const parent = node.parentElement;
      if (parent.closest('svg, select, textarea')) continue;
      if (!parent.checkVisibility({ opacityProperty: true })) continue;
      for (const { 0: word, index } of node.data.matchAll(/[^ \n-]+/g)) {
        // An address may be wider than any screen.
        if (/[a-z][.@/][a-z]/.test(word)) continue;
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const fault = faultOf(node, [...range.getClientRects()]);
        if (!fault) continue;
        faults.push(`${fault}: "${word}" in "${node.data.slice(0, 60)}"`);
        break;
      }
    }
    return faults;
  });
}
