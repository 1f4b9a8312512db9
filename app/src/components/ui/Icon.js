/** A Lucide icon, which is slow to draw and so is drawn again only when it changes. */
export function Icon({ of: Drawing, ...look }) {
  return <Drawing aria-hidden {...look} />;
}
