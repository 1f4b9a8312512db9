import { compact, range } from 'es-toolkit';
import { GUTTER, TYPE } from '../theme/tokens.js';

const WIDE_FROM = 260;
const TALL_FROM = 150;
const FILL = 'match_parent';

function lookOf(colors, { width, height }) {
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
      padding: isTall ? GUTTER : 10,
      borderRadius: 22,
      backgroundColor: colors.card,
    },
    session: { flex: 1, flexGap: 3, width: isWide ? 0 : FILL, height: isWide ? FILL : 0 },
    heading: row(6),
    dot: { width: 8, height: 8, borderRadius: 4 },
    label: font(TYPE.label, colors.secondText),
    title: font(isWide ? TYPE.figureSmall : TYPE.button, colors.text),
    caption: font(TYPE.caption, colors.secondText),
    week: { flexGap: 6, width: isWide ? 104 : FILL },
    tally: isWide ? {} : row(4),
    count: font(isWide ? TYPE.figure : TYPE.rowTitle, colors.text),
    segments: { ...row(3), width: FILL },
    done: { ...segment, backgroundColor: colors.accentText },
    toDo: { ...segment, backgroundColor: colors.track },
  };
}

/**
 * Android's widget, in the two primitives of react-native-android-widget, which allows no hooks.
 * They are handed in, so that a browser can draw this same layout. FaceView.swift is its twin.
 */
export function widgetLayout({ Box, Label }) {
  const Session = ({ face, look }) => (
    <Box style={look.session}>
      <Box style={look.heading}>
        <Box style={{ ...look.dot, backgroundColor: face.color }} />
        <Label text={face.label.toUpperCase()} maxLines={1} style={look.label} />
      </Box>
      <Label text={face.title} maxLines={look.isTall ? 2 : 1} truncate="END" style={look.title} />
      <Label
        text={face.detail}
        maxLines={face.week && !look.isWide ? 1 : 3}
        truncate="END"
        style={look.caption}
      />
    </Box>
  );

  const Week = ({ week, look }) => (
    <Box style={look.week}>
      <Box style={look.tally}>
        <Label text={week.count} style={look.count} />
        <Label text={week.caption} maxLines={1} style={look.caption} />
      </Box>
      <Box style={look.segments}>
        {range(week.planned).map(index => (
          <Box key={index} style={index < week.done ? look.done : look.toDo} />
        ))}
      </Box>
    </Box>
  );

  return function Widget({ face, colors, size, ...tap }) {
    const { label, title, detail, week } = face;
    const look = lookOf(colors, size);
    const spoken = compact([label, title, detail, week?.spoken]).join(', ');
    return (
      <Box {...tap} accessibilityLabel={spoken} style={look.widget}>
        <Session face={face} look={look} />
        {week && <Week week={week} look={look} />}
      </Box>
    );
  };
}
