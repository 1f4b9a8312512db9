/** As an SVG path. */
export function roundedRect({ x, y, width, height }, r) {
  const turn = (dx, dy) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const top = `M${x} ${y + r}${turn(1, -1)}H${x + width - r}${turn(1, 1)}`;
  return `${top}V${y + height - r}${turn(-1, 1)}H${x + r}${turn(-1, -1)}z`;
}
