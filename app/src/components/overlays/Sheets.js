import { createContext, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../ui/Touchable.js';
import { FramedContext, SheetFrame, SLIDE } from './SheetFrame.js';

/** Sets `{id, content, dark, onClose, stage}`. A sheet is `open`, then `leaving`, then `away`. */
export const SetSheetContext = createContext(null);

// An empty frame keeps its height: told to rise just as that changes, it would stay down.
const blank = height => ({ stage: 'away', content: <View style={{ height }} /> });

/** All sheets take turns in one frame, since making a frame costs more than what is drawn in it. */
export function Sheets({ children }) {
  const [sheet, setSheet] = useState(blank(0));
  const { id, stage, onClose } = sheet;
  const hasFrame = useDeferredValue(true, false) || stage !== 'away';
  const frame = useRef(null);
  const scroller = useRef(null);
  const height = useRef(0);
  const touchedId = useRef(null);
  const atRest = useRef(null);

  const noteHeight = (_width, contentHeight) => (height.current = contentHeight);
  const onRest = place => atRest.current(place);

  function noteTouch() {
    touchedId.current = id;
  }

  // A slide can outlast its reason. Only a finger closes a sheet, and any other ending is put right.
  useLayoutEffect(() => {
    atRest.current = place => {
      if (place === (stage === 'open' ? 'up' : 'down')) return;
      if (place === 'up') frame.current?.close();
      else if (touchedId.current === id) onClose();
      else frame.current?.expand();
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
    // The library doesn't report the end of a slide that a change of height cut short.
    const timer = setTimeout(
      () => setSheet(last => (last.stage === 'leaving' ? blank(height.current) : last)),
      SLIDE.duration,
    );
    return () => clearTimeout(timer);
  }, [stage]);

  return (
    <SetSheetContext value={setSheet}>
      {children}
      <View
        collapsable={false}
        aria-hidden={stage === 'away'}
        onStartShouldSetResponderCapture={noteTouch}
        style={[StyleSheet.absoluteFill, styles[stage]]}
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
            <SheetFrame ref={frame} scrollerRef={scroller} onResize={noteHeight} onRest={onRest} />
          )}
        </FramedContext>
      </View>
    </SetSheetContext>
  );
}

const styles = StyleSheet.create({
  leaving: { pointerEvents: 'none' },
  away: { pointerEvents: 'none', transform: [{ translateX: '-100%' }] },
});
