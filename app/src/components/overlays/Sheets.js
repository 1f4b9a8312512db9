import { createContext, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../ui/Touchable.js';
import { FramedContext, SheetFrame, SLIDE } from './SheetFrame.js';

/** Sets `{id, content, dark, onClose, stage}`, where the stage is `open` or `leaving`. */
export const SetSheetContext = createContext(null);

/** All sheets take turns in one frame, since making a frame costs more than what is drawn in it. */
export function Sheets({ children }) {
  const [sheet, setSheet] = useState(null);
  const { id, onClose, stage = 'away' } = sheet ?? {};
  const hasFrame = useDeferredValue(true, false) || sheet !== null;
  const frame = useRef(null);
  const scroller = useRef(null);
  const height = useRef(0);
  const whenDown = useRef(null);
  const touchedId = useRef(null);

  const onDown = () => whenDown.current();
  const noteHeight = (_width, contentHeight) => (height.current = contentHeight);

  function noteTouch() {
    touchedId.current = id;
  }

  useLayoutEffect(() => {
    whenDown.current = () => {
      if (stage !== 'open') return;
      // Untouched, it wasn't dragged down: this is the end of the last sheet's slide.
      if (touchedId.current === id) onClose();
      else frame.current.expand();
    };
  });

  useLayoutEffect(() => {
    if (stage !== 'open') return;
    scroller.current.scrollTo({ y: 0, animated: false });
    frame.current.expand();
  }, [id, stage]);

  useLayoutEffect(() => {
    if (stage !== 'leaving') return;
    frame.current.close();
    // The frame keeps its height: told to rise just as that changes, it would stay down.
    const empty = { content: <View style={{ height: height.current }} /> };
    // The library doesn't report the end of a slide that a change of height cut short.
    const timer = setTimeout(
      () => setSheet(last => (last.stage === 'leaving' ? empty : last)),
      SLIDE.duration,
    );
    return () => clearTimeout(timer);
  }, [stage]);

  return (
    <SetSheetContext value={setSheet}>
      {children}
      <View
        collapsable={false}
        onStartShouldSetResponderCapture={noteTouch}
        aria-hidden={stage === 'away'}
        style={[styles.cover, styles[stage]]}
      >
        {stage === 'open' && (
          <Touchable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        )}
        <FramedContext value={sheet}>
          {hasFrame && (
            <SheetFrame ref={frame} scrollerRef={scroller} onResize={noteHeight} onClose={onDown} />
          )}
        </FramedContext>
      </View>
    </SetSheetContext>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0 },
  leaving: { pointerEvents: 'none' },
  away: { pointerEvents: 'none', transform: [{ translateX: '-100%' }] },
});
