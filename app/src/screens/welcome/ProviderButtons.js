import apple from '@iconify-icons/logos/apple';
import google from '@iconify-icons/logos/google-icon';
import { SvgXml } from 'react-native-svg';
import { Button } from '../../components/ui/index.js';

// Neither firm allows its mark to be redrawn.
function Mark({ of: { width, height, body }, size, color }) {
  const xml = `<svg viewBox="0 0 ${width} ${height}">${body}</svg>`;
  return <SvgXml aria-hidden xml={xml} width={size} height={size} fill={color} />;
}

export const AppleButton = props => (
  <Button variant="inverse" icon={apple} Drawing={Mark} {...props} />
);
export const GoogleButton = props => (
  <Button variant="inverse" icon={google} Drawing={Mark} {...props} />
);
