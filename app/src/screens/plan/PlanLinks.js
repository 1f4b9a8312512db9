import { useNavigation } from '@react-navigation/native';
import {
  CalendarCog,
  CalendarRange,
  CirclePause,
  Flag,
  ListChecks,
} from '../../components/ui/icons.js';
import { Group, Row } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { ExportCalendarRow } from './ExportCalendarRow.js';

const LINKS = {
  EditSchedule: CalendarCog,
  TimeOff: CirclePause,
  PlanChanges: ListChecks,
};

export function PlanLinks({ plan }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const schedule = { sessions: plan.sessionsPerWeek, day: useFormat().weekday(plan.restDay) };
  return (
    <Group label={t('training.plan.manage')}>
      {Object.entries(plan.noRace ? LINKS : { ...LINKS, Race: Flag }).map(([route, icon]) => (
        <Row
          key={route}
          icon={icon}
          title={t(`training.links.${route}.title`)}
          detail={t(`training.links.${route}.detail`, schedule)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      <Row
        icon={CalendarRange}
        title={t('season.title')}
        detail={t('season.detail')}
        onPress={() => navigation.navigate('Plans')}
      />
      <ExportCalendarRow />
    </Group>
  );
}
