/**
 * Runs in the page. Describes each horizontal overflow, truncated text, word broken across lines
 * and touch target under 48 by 48 on the visible screen.
 */
function findLayoutFaults() {
  const MIN_TARGET_SIZE = 47.5;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const faults = [];
  const isExposed = element =>
    !element.closest('[aria-hidden=true]') && element.checkVisibility();
  const isOutside = (box, bounds) =>
    box.left < bounds.left - 1 || box.right > bounds.right + 1;
  const windowBounds = { left: 0, right: window.innerWidth };

  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(
    isExposed,
  )) {
    const box = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (box.width < MIN_TARGET_SIZE || box.height < MIN_TARGET_SIZE) {
      faults.push(
        `small target (${Math.round(box.width)}x${Math.round(box.height)}): ${name}`,
      );
    }
    if (isOutside(box, windowBounds)) {
      faults.push(`control overflows: ${name}`);
    }
  }

  const walker = document.createTreeWalker(
    document.getElementById('root'),
    NodeFilter.SHOW_TEXT,
  );
  const range = document.createRange();
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const element = textNode.parentElement;
    if (!isExposed(element) || element.tagName === 'TEXTAREA') {
      continue;
    }
    if (getComputedStyle(element).textOverflow === 'ellipsis') {
      faults.push(`truncated text: ${textNode.data}`);
    }
    const bounds =
      element.closest(CONTROL_SELECTOR)?.getBoundingClientRect() ??
      windowBounds;
    for (const { 0: word, index } of textNode.data.matchAll(
      /[\p{L}\p{N}]+/gu,
    )) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const boxes = [...range.getClientRects()].filter(box => box.width > 0);
      if (boxes.length > 1) {
        faults.push(`broken word: ${word}`);
      } else if (boxes.some(box => isOutside(box, bounds))) {
        faults.push(`text overflows: ${word}`);
      }
    }
  }
  return faults;
}

module.exports = { findLayoutFaults };
