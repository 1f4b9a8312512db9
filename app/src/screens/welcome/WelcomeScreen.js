import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { LegalLinks } from '../../components/LegalLinks.js';
import { ClearOfToasts } from '../../components/overlays/ClearOfToasts.js';
import { Logo, Notice, PageGlow, Screen, Stack, Text } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useServices } from '../../hooks/useServices.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectSignedOutBecause } from '../../store/account/selectors.js';
import { signIn } from '../../store/account/signIn.js';
import { DarkTheme, GUTTER } from '../../theme/index.js';
import { Courses } from './Courses.js';
import { GoogleButton } from './ProviderButtons.js';

/** Says why the app is back at Welcome, unless the athlete simply signed out. */
function SignedOutNotice() {
  const t = useTranslate();
  const reason = useSelector(selectSignedOutBecause);
  return reason ? <Notice message={t(`account.signedOut.${reason}`)} /> : null;
}

export function WelcomeScreen() {
  const t = useTranslate();
  const { bottom } = useSafeAreaInsets();
  const { AppleButton } = useServices();
  const run = useRun();
  const withApple = () => run(signIn('apple'));
  const withGoogle = () => run(signIn('google'));

  return (
    <DarkTheme>
      <Screen backdrop={<PageGlow />}>
        <Stack row gap={10}>
          <Logo size={40} />
          <Text variant="sheetTitle">{t('welcome.name')}</Text>
        </Stack>
        <Courses />
        <Text variant="title" style={styles.headline}>
          {t('welcome.headline')}
          <Text variant="title" role={undefined} tone="accent" style={styles.headline}>
            {t('welcome.headlineAccent')}
          </Text>
        </Text>
        <Text tone="second">{t('welcome.promise')}</Text>
        <SignedOutNotice />
        <ClearOfToasts style={[styles.buttons, { paddingBottom: bottom }]}>
          <AppleButton label={t('welcome.apple')} onPress={withApple} />
          <GoogleButton label={t('welcome.google')} onPress={withGoogle} />
          <LegalLinks />
        </ClearOfToasts>
      </Screen>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  headline: { fontSize: 38, lineHeight: 42 },
  buttons: { gap: 10, marginTop: 8, marginBottom: -1.5 * GUTTER },
});
