/**
 * Runs in the page, so it can use nothing outside its body. Returns a description of each small
 * touch target, clipped text and raw value under `root`.
 */
const findLayoutDefects = (root, {minTargetSize}) => {
  const TOLERANCE_PX = 2;
  // Longer text is a name or a description, which may end in an ellipsis.
  const MAX_LABEL_LENGTH = 24;
  // A document number has at most 16 characters, and a GSTIN 15.
  const MAX_CODE_LENGTH = 16;
  const CONTROL_SELECTOR =
    'button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]';
  const RAW_VALUE_PATTERNS = {
    // A test login's e-mail address starts with a UUID.
    id: /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(?!@)/,
    // A file name or a {placeholder} of a message template may hold an underscore.
    'enum value': /(?<![\w{])[A-Za-z]+(_[A-Za-z]+)+(?!\w|\.\w)/,
    'JavaScript value': /\b(undefined|null|NaN|Infinity|Invalid Date|true|false)\b|\[object /,
    'ISO date': /\b\d{4}-\d{2}-\d{2}/,
    plural:
      /(?<![\w,./-])1 (items|days|lines|orders|invoices|bills|entries|employees|records|pcs)\b/,
  };

  const defects = [];
  const reportDefect = (kind, text) => defects.push(`${kind}: "${text.trim().slice(0, 70)}"`);

  const isShown = (element, options) =>
    element.checkVisibility({visibilityProperty: true, ...options});

  // A schedule bar is as wide as its job is long. The machine's heading lists the same jobs in full.
  const isSizedByData = element => Boolean(element.closest('[data-testid=timeline-bar]'));

  const getTextRects = (node, start = 0, end = node.length) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };

  const checkTouchTarget = control => {
    // The row around a switch toggles it.
    const target =
      (control.role === 'switch' && control.parentElement.closest('[tabindex]')) || control;
    const {width, height} = target.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < minTargetSize && !isSizedByData(control)) {
      const size = `${Math.round(width)} × ${Math.round(height)}`;
      reportDefect(`touch target of ${size}`, control.ariaLabel ?? control.textContent);
    }
  };

  const checkRawValues = text => {
    for (const [kind, pattern] of Object.entries(RAW_VALUE_PATTERNS)) {
      if (pattern.test(text)) {
        reportDefect(`raw ${kind}`, text);
      }
    }
  };

  const isTruncated = element =>
    getComputedStyle(element).overflowX !== 'visible' &&
    (element.scrollWidth > element.clientWidth ||
      element.scrollHeight > element.clientHeight + TOLERANCE_PX);

  const hasBrokenWord = node => {
    // A long reference, such as a bank narration, may break anywhere.
    const text = node.data.replace(/\S+/g, token =>
      token.length > MAX_CODE_LENGTH && !token.includes('₹') ? ' '.repeat(token.length) : token,
    );
    return (
      getTextRects(node).length > 1 &&
      [...text.matchAll(/[^\s/–-]+/g)].some(({0: word, index}) => {
        const rects = getTextRects(node, index, index + word.length);
        return rects.at(-1)?.top > rects[0]?.top + TOLERANCE_PX;
      })
    );
  };

  /** Compares the text with each box that clips or frames it, up to one that scrolls that way. */
  const isOutsideItsBox = (element, [overflowProperty, startEdge, endEdge]) => {
    const rect = element.getBoundingClientRect();
    for (let box = element.parentElement; root.contains(box); box = box.parentElement) {
      const {[overflowProperty]: overflow, backgroundColor} = getComputedStyle(box);
      if (overflow === 'auto' || overflow === 'scroll') {
        return false;
      }
      const boxRect = box.getBoundingClientRect();
      const excess = Math.max(
        boxRect[startEdge] - rect[startEdge],
        rect[endEdge] - boxRect[endEdge],
      );
      const isFrame = overflow === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (isFrame && excess > TOLERANCE_PX) {
        return true;
      }
    }
    return false;
  };

  const checkText = node => {
    const element = node.parentElement;
    const text = element.textContent;
    checkRawValues(text);
    if (text.length <= MAX_LABEL_LENGTH && isTruncated(element) && !isSizedByData(element)) {
      reportDefect('truncated text', text);
    }
    if (hasBrokenWord(node)) {
      reportDefect('word split across lines', text);
    }
    const axes = [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ];
    if (axes.some(axis => isOutsideItsBox(element, axis))) {
      reportDefect('text outside its box', text);
    }
  };

  [...root.querySelectorAll(CONTROL_SELECTOR)]
    .filter(control => isShown(control) && !control.closest('[aria-hidden=true]'))
    .forEach(control => {
      checkTouchTarget(control);
      checkRawValues(control.ariaLabel ?? '');
    });

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    // An icon is a glyph of a private use area.
    if (/[^\s\p{Co}]/u.test(node.data) && isShown(node.parentElement, {opacityProperty: true})) {
      checkText(node);
    }
  }
  return [...new Set(defects)];
};

module.exports = {findLayoutDefects};
