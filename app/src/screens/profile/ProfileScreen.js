import {
  CalendarRange,
  Gauge,
  Link2,
  Settings,
  Sparkles,
  User,
} from '../../components/ui/icons.js';
import { Group, Row, Screen } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { AthleteCard } from './AthleteCard.js';

const GROUPS = {
  training: { Zones: Gauge, Plans: CalendarRange, Connections: Link2 },
  app: { Account: User, Paywall: Sparkles, Settings },
};

export function ProfileScreen({ navigation }) {
  const t = useTranslate();
  return (
    <Screen title={t('tabs.ProfileTab')}>
      <AthleteCard onPress={() => navigation.navigate('Account')} />
      {Object.entries(GROUPS).map(([group, icons]) => (
        <Group key={group} label={t(`profile.groups.${group}`)}>
          {Object.entries(icons).map(([route, icon]) => (
            <Row
              key={route}
              icon={icon}
              title={t(`profile.rows.${route}.title`)}
              detail={t(`profile.rows.${route}.detail`)}
              testID={`open-${route}`}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Group>
      ))}
    </Screen>
  );
}
