import { useState } from 'react';

/**
 * The item under a chart's scrubber, and the chart's props for it. It is remembered by `key`, not
 * by position, so that it stays put when an import lengthens the chart.
 */
export function useScrubbed(items, key, homeKey) {
  const [chosenKey, setChosenKey] = useState(null);
  const indexOf = wanted => items.findIndex(item => item[key] === wanted);
  const selected = [indexOf(chosenKey), indexOf(homeKey), items.length - 1].find(
    index => index >= 0,
  );
  return [items[selected], { selected, onSelect: index => setChosenKey(items[index][key]) }];
}
