import { memo } from 'react';

/** A Lucide icon, which is slow to draw and so is drawn again only when it changes. */
export const Icon = memo(function Icon({ of: Drawing, ...look }) {
  return <Drawing aria-hidden {...look} />;
});
