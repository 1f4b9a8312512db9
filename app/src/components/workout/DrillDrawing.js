// A drawing is a stick figure on a field of 160 by 90, facing right. All its parts are optional:
//
//   scene      ground, slope or water, and `tilt`, in degrees, to turn the whole picture
//   head       its centre
//   near, far  paths of the body, and of the limbs behind it
//   gear       a path of what stands around: a bike, a wall, a step
//   marks      a path of what to attend to, and `arrows`, each [fromX, fromY, toX, toY]
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { faded, RADIUS, themedStyles, useColors } from '../../theme/index.js';
import { bike } from './drawings/bike.js';
import { run } from './drawings/run.js';
import { strength } from './drawings/strength.js';
import { swim } from './drawings/swim.js';

const DRAWINGS = { ...swim, ...bike, ...run, ...strength };

const SCENES = {
  ground: 'M-80 82H240V140H-80z',
  slope: 'M-80 118 240 15V140H-80z',
  water: `M-80 36q10-3 20 0${'t20 0'.repeat(15)}V140H-80z`,
};

function arrowPath([fromX, fromY, x, y]) {
  const angle = Math.atan2(y - fromY, x - fromX);
  const barb = turn => `${x - 5 * Math.cos(angle + turn)} ${y - 5 * Math.sin(angle + turn)}`;
  return `M${fromX} ${fromY} ${x} ${y}M${barb(0.6)} ${x} ${y} ${barb(-0.6)}`;
}

export function DrillDrawing({ drill }) {
  const colors = useColors();
  const { scene, tilt = 0, head, near, far, gear, marks = '', arrows = [] } = DRAWINGS[drill];
  const lines = [
    { d: gear, stroke: colors.secondText, strokeWidth: 2 },
    { d: far, stroke: faded(colors.text, 0.4), strokeWidth: 4.5 },
    { d: near, stroke: colors.text, strokeWidth: 4.5 },
    { d: marks + arrows.map(arrowPath).join(''), stroke: colors.accentText, strokeWidth: 2.25 },
  ];
  return (
    <View aria-hidden testID="drill-drawing" style={useStyles().frame}>
      <Svg width="100%" height="100%" viewBox="0 0 160 90">
        <G
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={`rotate(${tilt} 80 60)`}
        >
          {scene && (
            <Path
              d={SCENES[scene]}
              fill={scene === 'water' ? faded(colors.sport.swim, 0.2) : colors.track}
            />
          )}
          {lines.map((line, layer) => (line.d ? <Path key={layer} {...line} /> : null))}
          {head && <Circle cx={head[0]} cy={head[1]} r={6} fill={colors.text} />}
        </G>
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
  },
}));
