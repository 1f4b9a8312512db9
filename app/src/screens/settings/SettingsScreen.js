import { useSelector } from 'react-redux';
import app from '../../../app.json';
import { LeaveAccount } from '../../components/account/LeaveAccount.js';
import { FileText, LifeBuoy, ShieldCheck, Sparkles } from '../../components/ui/icons.js';
import { Group, Row, Screen, Stack, Text } from '../../components/ui/index.js';
import { Logo } from '../../components/ui/Logo.js';
import { useServices } from '../../hooks/useServices.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectPremiumStatus } from '../../store/premium/index.js';
import { DisplaySettings } from './DisplaySettings.js';
import { NotificationSettings } from './NotificationSettings.js';

const PAGES = { support: LifeBuoy, privacy: ShieldCheck, terms: FileText };

export function SettingsScreen({ navigation }) {
  const t = useTranslate();
  const { addresses, links } = useServices();
  const { premium, trial } = useSelector(selectPremiumStatus);
  const paidTier = trial ? 'trial' : 'premium';

  return (
    <Screen title={t('settings.title')}>
      <NotificationSettings />
      <DisplaySettings />
      <Group label={app.displayName}>
        <Row
          icon={Sparkles}
          title={t('settings.subscription')}
          value={t(`settings.tiers.${premium ? paidTier : 'free'}`)}
          onPress={() => navigation.navigate('Paywall')}
        />
        {Object.entries(PAGES).map(([page, icon]) => (
          <Row
            key={page}
            role="link"
            icon={icon}
            title={t(`settings.pages.${page}`)}
            onPress={() => links.open(addresses[page])}
          />
        ))}
      </Group>
      <LeaveAccount />
      <Stack row gap={8} justify="center">
        <Logo size={20} />
        <Text variant="caption" tone="second">
          {t('settings.version', { version: app.version })}
        </Text>
      </Stack>
    </Screen>
  );
}
