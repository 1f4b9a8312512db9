import { createContext, useContext } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';
import { useRemembered } from '../panel/useRemembered.js';
import { remembered } from '../standIns/remembered.js';

const ScaleContext = createContext(1);

function scaled(props, fontScale) {
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = props;
  if (fontScale === 1 || !allowFontScaling) return props;
  const factor = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const grown = size => size && size * factor;
  return { ...props, style: [style, { fontSize: grown(fontSize), lineHeight: grown(lineHeight) }] };
}

for (const Component of [Text, TextInput]) {
  const { render } = Component;
  Component.render = function Scaled(props, ref) {
    // `render` calls hooks, so it must run every time.
    'use no memo';
    return render(scaled(props, useContext(ScaleContext)), ref);
  };
}

/** A phone's text size setting, which react-native-web lacks: there the scale is always 1. */
export async function createTextSize(storage, phone) {
  const textSize = await remembered(storage, 'textSize', 1);
  // Text is large for a width, and in a wide window that is the phone's.
  const report = () =>
    Object.assign(Dimensions.get('window'), {
      fontScale: textSize.get(),
      width: phone.clientWidth,
    });
  report();
  Dimensions.addEventListener('change', report);
  textSize.subscribe(() => visualViewport.dispatchEvent(new Event('resize')));
  return textSize;
}

export function ScaledText({ textSize, children }) {
  return <ScaleContext value={useRemembered(textSize)}>{children}</ScaleContext>;
}
