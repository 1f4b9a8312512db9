import { area as areaShape, curveLinear, curveStepAfter } from 'd3-shape';
import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

function Wash({ outline, color }) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.28} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={outline} fill={`url(#${id})`} />
    </>
  );
}

export function ChartLine({ plot, points, xOf, y, color, area, dashed, thin, stepped }) {
  const shape = areaShape(xOf, plot.bottom, point => plot.y(y(point)))
    .defined(point => Number.isFinite(y(point)))
    .curve(stepped ? curveStepAfter : curveLinear);
  const line = shape.lineY1()(points);
  if (!line) return null;

  return (
    <>
      {area && <Wash outline={shape(points)} color={color} />}
      <Path
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={thin ? 1.25 : 2}
        strokeLinejoin="round"
        strokeDasharray={dashed ? [5, 2] : undefined}
      />
    </>
  );
}
