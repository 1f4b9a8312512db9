import Svg, { G, Path } from 'react-native-svg';

export const AppleMark = ({ size, color }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill={color}>
    <Path d="M12.2 7c1.1 0 2.2-1.1 4.1-1.1 1.7 0 3.2.8 4.2 2.2-3.3 2-3 6.9.6 8.5-.9 2.6-3 6.2-5.1 6.2-1.5 0-2-.9-3.7-.9s-2.3.9-3.7.9C6 22.8 3 17.6 3 13.2 3 8.6 5.7 6 8.5 6c1.6 0 2.8 1 3.7 1zM12 5.6C11.8 3.2 13.9.7 16.4.5c.3 2.5-1.8 5.2-4.4 5.1z" />
  </Svg>
);

export const GoogleMark = ({ size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
    <G fill="none" strokeWidth={4.4}>
      <Path stroke="#ea4335" d="M17.9 5.5A8.8 8.8 0 0 0 4.1 8.1" />
      <Path stroke="#fbbc05" d="M4.1 8.1a8.8 8.8 0 0 0 0 7.8" />
      <Path stroke="#34a853" d="M4.1 15.9a8.8 8.8 0 0 0 13.5 2.9" />
      <Path stroke="#4285f4" d="M17.6 18.8a8.8 8.8 0 0 0 3.2-6.6H12" />
    </G>
  </Svg>
);
