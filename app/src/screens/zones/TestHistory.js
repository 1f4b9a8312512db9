import { thresholdOfTest } from '@tercet/core';
import { useState } from 'react';
import { Trash } from '../../components/ui/icons.js';
import { Group, IconButton, Row } from '../../components/ui/index.js';
import { testResultText } from '../../components/zones/testResultText.js';
import { zoneFigure } from '../../format/zoneFigures.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { removeTest } from '../../store/zones/index.js';

const PAGE_SIZE = 6;

export function TestHistory({ kind, tests }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const [shown, setShown] = useState(PAGE_SIZE);

  return (
    <Group label={t('zones.history')}>
      {tests.slice(0, shown).map(test => {
        const date = format.date(test.date, 'dated');
        const threshold = zoneFigure(format, kind, thresholdOfTest(test)).text;
        return (
          <Row
            key={test.id}
            testID="test"
            title={`${threshold} · ${date}`}
            detail={testResultText(test, { t, format })}
          >
            <IconButton
              icon={Trash}
              label={t('zones.removeTest', { threshold, date })}
              onPress={() => run(removeTest(test.id), t('zones.testRemoved'))}
            />
          </Row>
        );
      })}
      {tests.length > shown && (
        <Row
          tone="accent"
          title={t('zones.olderTests')}
          chevron={false}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </Group>
  );
}
