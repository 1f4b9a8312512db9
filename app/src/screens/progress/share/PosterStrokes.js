import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** The logo's three rising strokes, running off the poster's corner. */
export const PosterStrokes = ({ color }) => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Path
        d="M44 110l11-40M60 110l17.6-64M76 110l23.7-86"
        stroke={color}
        strokeOpacity={0.22}
        strokeWidth={11}
        strokeLinecap="round"
      />
    </Svg>
  </View>
);
