// The widget's library calls these components itself, so React Compiler must add no hooks to them.
'use no memo';

import { compact, range } from 'es-toolkit';
import { lookOf } from './look.js';
import { PROFILE_SIZE } from './timeline.js';

function profileSvg(bars) {
  const rects = bars.map(
    ({ x, y, width, height, color }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="2" fill="${color}"/>`,
  );
  const { width, height } = PROFILE_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${rects.join('')}</svg>`;
}

/**
 * Android's widget, in the primitives of react-native-android-widget, which allows no hooks.
 * They are handed in, so that a browser can draw this same layout. FaceView.swift is its twin.
 */
export function widgetLayout({ Box, Label, Drawing }) {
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
      <Box style={look.space} />
      {look.isWide && look.isTall && face.profile.length > 0 && (
        <Drawing svg={profileSvg(face.profile)} style={look.profile} />
      )}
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
