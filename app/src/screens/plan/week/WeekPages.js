import { range } from 'es-toolkit';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { Page } from '../../../components/ui/index.js';
import { WeekDays } from './WeekDays.js';

const PAGE_COUNT = 3;

/** The week in view, and the two beside it drawn ahead. Weeks take turns on the three pages. */
export function WeekPages({ weeks, week, settledPlan, dragged, hovered, ...shared }) {
  const shown = weeks.indexOf(week);
  const settled = useDeferredValue(shown);
  const settledWeeks = useDeferredValue(weeks);

  function weekOn(page) {
    const isOnPage = index => index % PAGE_COUNT === page;
    if (isOnPage(shown))
      return <WeekDays {...shared} week={week} dragged={dragged} hovered={hovered} />;
    const beside = settledWeeks[[settled - 1, settled, settled + 1].find(isOnPage)];
    return (
      beside && (
        <WeekDays {...shared} plan={settledPlan} week={beside} dragged={null} hovered={null} />
      )
    );
  }

  return (
    <View>
      {range(PAGE_COUNT).map(page => (
        <Page key={page} isShown={shown % PAGE_COUNT === page}>
          {weekOn(page)}
        </Page>
      ))}
    </View>
  );
}
