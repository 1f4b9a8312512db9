// What alternates from week to week, so that no week asks for everything at once.

/** With no swim of its own, technique takes every other turn of the week's last one. */
export const isTechniqueTurn = (slot, { number, phase }) =>
  slot.sharesTechnique && (slot.isQuality || phase === 'base') && number % 2 === 1;

/**
 * Whether a sport's long session is a key one this week. The others are all easy, and shorter
 * once they are very long. In a triathlon the ride and the run take turns.
 */
export function isKeyLongTurn({ sports }, sport, { kind, leads, number }) {
  if (kind === 'recovery' || number <= 1) return false;
  return leads === (sports.length === 1 || sport === 'bike');
}
