import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ProblemNotice } from '../../components/connections/ProblemNotice.js';
import { RecoveryReadings } from '../../components/debrief/RecoveryReadings.js';
import { MoonStar } from '../../components/ui/icons.js';
import { Group, Stack, SwitchRow } from '../../components/ui/index.js';
import { usePendingPress } from '../../hooks/usePendingPress.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import {
  selectRecovery,
  selectRecoveryAccess,
  switchRecoveryOff,
  switchRecoveryOn,
} from '../../store/recovery/index.js';
import { GUTTER } from '../../theme/index.js';
import { useProvider } from '../../components/connections/useProvider.js';

export function RecoveryGroup() {
  const t = useTranslate();
  const run = useRun();
  const { name } = useProvider('health');
  const access = useSelector(selectRecoveryAccess);
  const { readings } = useSelector(selectRecovery);
  const [flip, isSwitching] = usePendingPress(() =>
    run(access.isOn ? switchRecoveryOff() : switchRecoveryOn()),
  );
  const isEmpty = access.isOn && readings.every(({ state }) => state === 'unread');
  const problem = access.problem ?? (isEmpty && 'healthEmpty');

  return (
    <Group hint={t('recovery.hint')}>
      <SwitchRow
        icon={MoonStar}
        title={t('recovery.title')}
        detail={t('recovery.about')}
        value={access.isOn}
        disabled={isSwitching}
        onChange={flip}
      />
      {(access.isOn || problem) && !isSwitching && (
        <Stack style={styles.state}>
          {problem ? (
            <ProblemNotice
              provider={{ name }}
              problem={problem}
              texts="recovery.problems"
              onReconnect={() => run(switchRecoveryOn())}
            />
          ) : (
            <RecoveryReadings readings={readings} />
          )}
        </Stack>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ state: { padding: GUTTER } });
