/** Runs in the page. Lists the text of the top screen or dialog that is cut off, out of reach or split in a word. */
export function findLayoutFaults() {
  const MIN_SCROLL_VIEW_HEIGHT = 100;
  // A word that is split in a wider column is too long for any layout.
  const MIN_COLUMN_WIDTH = 200;
  const TOLERANCE = 2;
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = new Set();

  function findClipping(element, wordBox) {
    let isScrollable = false;
    for (let ancestor = element; root.contains(ancestor); ancestor = ancestor.parentElement) {
      const { display, overflowY } = getComputedStyle(ancestor);
      if (display === 'contents') continue;
      const box = ancestor.getBoundingClientRect();
      if (wordBox.left < box.left - TOLERANCE || wordBox.right > box.right + TOLERANCE)
        return 'horizontal overflow';
      if (overflowY === 'auto' && ancestor.scrollHeight > box.height + TOLERANCE) {
        if (box.height < MIN_SCROLL_VIEW_HEIGHT) return 'scroll view too short';
        isScrollable = true;
      }
      const wordCenter = (wordBox.top + wordBox.bottom) / 2;
      const isClipping = overflowY !== 'visible' || ancestor === root;
      if (!isScrollable && isClipping && (wordCenter < box.top || wordCenter > box.bottom))
        return 'vertical overflow';
    }
    return null;
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const { webkitLineClamp, textOverflow } = getComputedStyle(element);
    const isTruncated = webkitLineClamp !== 'none' || textOverflow === 'ellipsis';
    if (isTruncated || !element.checkVisibility() || element.closest('[aria-hidden=true], textarea'))
      continue;
    const isColumnNarrow = (element.closest('[dir]') ?? element).clientWidth < MIN_COLUMN_WIDTH;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d’]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const isSplit = isColumnNarrow && range.getClientRects().length > 1;
      const fault = isSplit ? 'split word' : findClipping(element, range.getBoundingClientRect());
      if (fault) faults.add(`${fault}: ${node.data}`);
    }
  }
  return [...faults];
}
