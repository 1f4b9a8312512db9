import { GUTTER, TYPE } from '../theme/tokens.js';
import { PROFILE_SIZE } from './timeline.js';

const WIDE_FROM = 260;
const TALL_FROM = 150;
const WEEK_WIDTH = 104;
const FILL = 'match_parent';

/** The styles of Android's widget, for a theme and the size that the athlete gave it. */
export function lookOf(colors, { width, height }) {
  const [isWide, isTall] = [width >= WIDE_FROM, height >= TALL_FROM];
  const row = flexGap => ({ flexDirection: 'row', alignItems: 'center', flexGap });
  const font = ({ fontSize, fontWeight }, color) => ({ fontSize, fontWeight, color });
  const segment = { flex: 1, width: 0, height: 6, borderRadius: 3 };
  return {
    isWide,
    isTall,
    widget: {
      ...(isWide && { ...row(GUTTER), alignItems: 'flex-end' }),
      width: FILL,
      height: FILL,
      paddingHorizontal: GUTTER,
      paddingVertical: isTall ? 14 : 10,
      borderRadius: 22,
      backgroundColor: colors.card,
    },
    session: { flex: 1, flexGap: 3, width: isWide ? 0 : FILL, height: isWide ? FILL : 0 },
    heading: row(6),
    dot: { width: 8, height: 8, borderRadius: 4 },
    label: font(TYPE.label, colors.secondText),
    title: font(isWide ? TYPE.figureSmall : TYPE.button, colors.text),
    caption: font(TYPE.caption, colors.secondText),
    space: { flex: 1 },
    profile: {
      ...PROFILE_SIZE,
      width: Math.min(PROFILE_SIZE.width, width - WEEK_WIDTH - 3 * GUTTER),
    },
    week: { flexGap: 6, width: isWide ? WEEK_WIDTH : FILL },
    tally: isWide ? {} : row(4),
    count: font(isWide ? TYPE.figure : TYPE.rowTitle, colors.text),
    segments: { ...row(3), width: FILL },
    done: { ...segment, backgroundColor: colors.accentText },
    toDo: { ...segment, backgroundColor: colors.track },
  };
}
