// On a phone, a drag that has begun takes the finger from the scroll view. A browser would still
// start scrolling, and cancel the drag, unless the move is prevented.
document.addEventListener(
  'touchmove',
  event => event.target.closest('[data-testid="dragged"]') && event.preventDefault(),
  { passive: false },
);

// On a phone, a control is pressed as the finger lifts. A browser first acts out a mouse for it:
// hover, focus and all.
let touched;
const controlOf = ({ target }) => target.closest('[role=button], [role=tab], [role=radio]');
addEventListener('touchstart', event => (touched = controlOf(event)));
addEventListener('touchmove', () => (touched = null));
addEventListener('touchend', event => {
  if (!touched || !event.cancelable) return;
  event.preventDefault();
  touched.click();
});

// On a phone, the caret goes with its field. A browser keeps it, and looks for its place every frame.
addEventListener('focusout', ({ target, relatedTarget }) => {
  if (target.matches('input') && !relatedTarget && document.hasFocus()) getSelection().empty();
});
