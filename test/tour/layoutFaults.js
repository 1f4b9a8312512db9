/** Runs in the page: text that is cut off, broken in a word or only a key, and too small targets. */
export function layoutFaults(phone) {
  const TOUCH_SIZE = 44;
  const CONTROLS =
    'button, input, [role=link], [role=radio], [role=checkbox], [role=tab], [role=slider], [role=switch]';
  const UNFINISHED = /undefined|NaN|Infinity|{{|^[a-z]\w+(\.\w+)*\.\w{4,}$/;
  const isInFront = element => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  function isCutOff(box, element) {
    if (!element || getComputedStyle(element).overflowX === 'auto') return false;
    const { left, right } = element.getBoundingClientRect();
    const sticksOut = right > left && (box.left < left - 1 || box.right > right + 1);
    return sticksOut || isCutOff(box, element.parentElement);
  }

  function* textFaults(text) {
    if (UNFINISHED.test(text.data)) yield `“${text.data}” is unfinished`;
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\p{N}:]+/gu)) {
      const range = new Range();
      // Chromium counts a soft hyphen that it draws as part of the next letter.
      range.setStart(text, text.data[index - 1] === '\u00ad' ? index + 1 : index);
      range.setEnd(text, index + word.length);
      const boxes = [...range.getClientRects()].filter(box => box.width > 0);
      if (boxes.some(box => box.top > boxes[0].top + 4)) yield `“${word}” is broken`;
      if (boxes.some(box => isCutOff(box, text.parentElement))) yield `“${word}” is cut off`;
    }
  }

  function* controlFaults(control) {
    // A switch answers to a tap anywhere on its row.
    const target = control.role === 'switch' ? control.parentElement.parentElement : control;
    const { width, height } = target.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < TOUCH_SIZE - 0.5) yield `“${name}” is ${width} by ${height}`;
  }

  return [...phone.querySelectorAll('*')]
    .filter(isInFront)
    .flatMap(element => [
      ...[...element.childNodes].flatMap(node =>
        node instanceof Text ? [...textFaults(node)] : [],
      ),
      ...(element.matches(CONTROLS) ? controlFaults(element) : []),
    ]);
}
