/**
 * Runs in the page. Finds text that is cut off, broken in a word, printed over other text or only a
 * key, and controls that are too small or out of reach.
 */
export function layoutFaults(phone) {
  const TOUCH_SIZE = 44;
  const LEAST_SHARE_TO_SCROLL_IN = 0.45;
  const CONTROLS =
    'button, input, [role=link], [role=radio], [role=checkbox], [role=tab], [role=slider], [role=switch]';
  const FLOATING = '[data-testid=toast], [data-testid=dragged]';
  const UNFINISHED = /undefined|NaN|Infinity|{{|^[a-z]\w+(\.\w+)*\.\w{4,}$/;
  const ACROSS = { overflow: 'overflowX', from: 'left', to: 'right' };
  const DOWN = { overflow: 'overflowY', from: 'top', to: 'bottom' };

  const isInFront = element => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const scrolls = (element, axis) => getComputedStyle(element)[axis.overflow] === 'auto';
  const layerOf = element =>
    element === phone || element.matches(FLOATING) || scrolls(element, DOWN)
      ? element
      : layerOf(element.parentElement);

  function sticksOut(box, element, { from, to }) {
    const frame = element.getBoundingClientRect();
    return frame[to] > frame[from] && (box[from] < frame[from] - 1 || box[to] > frame[to] + 1);
  }

  function isCutOff(box, element, axis) {
    if (!element || scrolls(element, axis)) return false;
    if (sticksOut(box, element, axis)) return true;
    return !element.matches(FLOATING) && isCutOff(box, element.parentElement, axis);
  }

  /** A line's box has room above and below its letters, which may be shared. */
  function ink({ left, right, top, bottom, height }) {
    return { left, right, top: top + height / 5, bottom: bottom - height / 5 };
  }

  function wordsOf(text) {
    return [...text.data.matchAll(/[\p{L}\p{N}:]+/gu)].map(({ 0: word, index }) => {
      const range = new Range();
      // Chromium counts a soft hyphen that it draws as part of the next letter.
      range.setStart(text, text.data[index - 1] === '\u00ad' ? index + 1 : index);
      range.setEnd(text, index + word.length);
      const boxes = [...range.getClientRects()].filter(box => box.width > 0).map(ink);
      return { word, boxes, element: text.parentElement, layer: layerOf(text.parentElement) };
    });
  }

  const meet = (one, other) =>
    [ACROSS, DOWN].every(({ from, to }) => one[from] < other[to] - 1 && other[from] < one[to] - 1);

  function* wordFaults({ word, boxes, element, layer }, index, words) {
    if (boxes.some(box => box.top > boxes[0].top + 4)) yield `“${word}” is broken`;
    if (boxes.some(box => isCutOff(box, element, ACROSS))) yield `“${word}” is cut off`;
    if (boxes.some(box => isCutOff({ top: box.bottom, bottom: box.bottom }, element, DOWN)))
      yield `“${word}” is too tall for its place`;
    for (const other of words.slice(index + 1)) {
      if (other.layer === layer && meet(boxes[0], other.boxes[0]))
        yield `“${word}” lies over “${other.word}”`;
    }
  }

  function* controlFaults(control) {
    // A switch answers to a tap anywhere on its row.
    const target = control.role === 'switch' ? control.parentElement.parentElement : control;
    const box = target.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(box.width, box.height) < TOUCH_SIZE - 0.5)
      yield `“${name}” is ${box.width} by ${box.height}`;
    const [x, y] = [box.left + box.width / 2, box.top + box.height / 2];
    const middle = { left: x, right: x, top: y, bottom: y };
    if ([ACROSS, DOWN].some(axis => isCutOff(middle, target, axis)))
      yield `“${name}” is out of reach`;
  }

  function* scrollFaults({ clientHeight, scrollHeight }) {
    if (clientHeight < Math.min(scrollHeight, LEAST_SHARE_TO_SCROLL_IN * phone.clientHeight))
      yield `What is pinned leaves ${clientHeight} points to scroll in`;
  }

  const elements = [...phone.querySelectorAll('*')].filter(isInFront);
  const texts = elements
    .flatMap(({ childNodes }) => [...childNodes])
    .filter(node => node instanceof Text);
  const words = texts.flatMap(wordsOf).filter(({ boxes }) => boxes.length > 0);
  return [
    texts.filter(({ data }) => UNFINISHED.test(data)).map(({ data }) => `“${data}” is unfinished`),
    ...words.map(wordFaults),
    ...elements.filter(element => element.matches(CONTROLS)).map(controlFaults),
    ...elements.filter(element => scrolls(element, DOWN)).map(scrollFaults),
  ].flatMap(faults => [...faults]);
}
