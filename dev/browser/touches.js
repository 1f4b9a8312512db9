// On a phone, a drag that has begun takes the finger from the scroll view. A browser would still
// start scrolling, and cancel the drag, unless the move is prevented.
document.addEventListener(
  'touchmove',
  event => event.target.closest('[data-testid="dragged"]') && event.preventDefault(),
  { passive: false },
);
