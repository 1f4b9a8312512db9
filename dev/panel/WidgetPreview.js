import { localDateOf } from '@tercet/core';
import { Image, StyleSheet, Text, View } from 'react-native';
import { Touchable } from '../../app/src/components/ui/index.js';
import { useServices } from '../../app/src/hooks/useServices.js';
import { RADIUS, useColors } from '../../app/src/theme/index.js';
import { widgetLayout } from '../../app/src/widget/layout.js';
import { faceOn } from '../../app/src/widget/timeline.js';
import { useRemembered } from './useRemembered.js';

const SIZES = { small: { width: 158, height: 158 }, wide: { width: 334, height: 158 } };

const length = value => (value === 'match_parent' ? '100%' : value);

function Box({ style: { flexGap, width, height, ...style }, children }) {
  const sizes = { gap: flexGap, width: length(width), height: length(height) };
  return <View style={[styles.clipped, style, sizes]}>{children}</View>;
}

const Label = ({ text, maxLines, style }) => (
  <Text numberOfLines={maxLines} style={style}>
    {text}
  </Text>
);

const Drawing = ({ svg, style }) => (
  <Image source={{ uri: `data:image/svg+xml,${encodeURIComponent(svg)}` }} style={style} />
);

const Widget = widgetLayout({ Box, Label, Drawing });

/** Android's own layout, drawn from nothing but what the app last published. */
export function WidgetPreview({ now }) {
  const { widget } = useServices();
  const colors = useColors();
  const timeline = useRemembered(widget.timeline);
  if (!timeline) return null;
  return (
    <View style={[styles.wallpaper, { backgroundColor: colors.track }]}>
      {Object.entries(SIZES).map(([name, size]) => (
        <Touchable key={name} testID={`widget-${name}`} style={size} onPress={() => widget.tap()}>
          <Widget face={faceOn(timeline, localDateOf(now))} colors={colors} size={size} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { gap: 12, padding: 12, overflow: 'hidden', borderRadius: RADIUS.sheet },
  clipped: { overflow: 'hidden' },
});
