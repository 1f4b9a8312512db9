import { StyleSheet } from 'react-native';

const isFraction = value => typeof value === 'number' && !Number.isInteger(value);
const isWebLength = value => /^-?[\d.]+(px|r?em|v[wh])$|^calc\(/.test(value);

/** What a browser puts up with but a phone doesn't, in a tree of the test renderer's host nodes. */
export function phoneFaults({ type, props, children }) {
  const faults = [];
  for (const child of children ?? []) {
    if (typeof child === 'object') faults.push(...phoneFaults(child));
    else if (type !== 'Text' && child) faults.push(`“${child}” is outside a Text`);
  }
  if (/NaN|Infinity|undefined/.test(props.d ?? '')) faults.push(`The path ${props.d} is invalid`);
  if (
    Object.values(props.accessibilityValue ?? {})
      .concat(props['aria-valuenow'])
      .some(isFraction)
  )
    faults.push('A value for screen readers is no whole number');
  for (const [name, value] of Object.entries(StyleSheet.flatten(props.style) ?? {})) {
    if (Number.isNaN(value) || (typeof value === 'string' && isWebLength(value)))
      faults.push(`The style ${name} is ${value}`);
  }
  return faults;
}
