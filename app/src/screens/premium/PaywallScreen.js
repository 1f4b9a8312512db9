import { useSelector } from 'react-redux';
import { selectIsPremium } from '../../store/premium/index.js';
import { DarkTheme } from '../../theme/index.js';
import { Membership } from './Membership.js';
import { SalesPage } from './SalesPage.js';
import { usePlanSwitch } from './usePlanSwitch.js';

/** `reason` is what the athlete was after; with `plans`, `planId` is the one they want to follow. */
export function PaywallScreen({ navigation, route }) {
  const { reason, planId } = route.params ?? {};
  const isPremium = useSelector(selectIsPremium);
  const switchTo = usePlanSwitch();

  function carryOn(replacing) {
    if (!reason || !navigation.isFocused()) return;
    navigation.goBack();
    if (planId) switchTo(planId);
    else if (reason === 'plans') navigation.navigate('Onboarding', { replacing });
  }

  return (
    <DarkTheme>
      {isPremium ? (
        <Membership />
      ) : (
        <SalesPage reason={reason} planId={planId} onUnlocked={carryOn} />
      )}
    </DarkTheme>
  );
}
