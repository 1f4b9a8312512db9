/*
 * A phone keeps the views that are out of sight laid out, and doesn't draw them. Left alone, a
 * browser paints every closed tab and waiting page, and lays a covered screen out anew on its return.
 * React Navigation gives each tab an inline z-index, and each screen of a stack an inline display.
 */
#phone [style*='display: none'][aria-hidden='true'] {
  display: flex !important;
  scale: 0;
}

/* Not the root's screens: Chromium can leave one blank that was skipped before its first layout. */
#phone [style*='z-index: -1'],
#phone [style*='z-index'] [style*='display: none'][aria-hidden='true'],
#phone [data-testid='page'][aria-hidden='true'] {
  content-visibility: hidden;
}

#phone [style*='z-index'],
#phone [style*='z-index'] [style*='display:'],
#phone [data-testid='page'][aria-hidden='true'] {
  animation: lay-out-first 3s step-end;
}

@keyframes lay-out-first {
  from {
    content-visibility: visible;
  }
}

/* Its children would otherwise inherit a new value on each change of tab. */
#phone [style*='z-index: -1'] > [aria-hidden] {
  pointer-events: auto;
}
