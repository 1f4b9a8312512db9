import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { PageGlow, Screen } from '../../components/ui/index.js';
import { useServices } from '../../hooks/useServices.js';
import { selectLive, selectLiveSteps } from '../../store/live/index.js';
import { DarkTheme, GUTTER, useColors } from '../../theme/index.js';
import { Controls } from './Controls.js';
import { Finished } from './Finished.js';
import { LiveBar } from './LiveBar.js';
import { PoolCard } from './PoolCard.js';
import { StepFace } from './StepFace.js';
import { useReading } from './useReading.js';

function UnderWay({ session, timer, onLeave }) {
  const { keepScreenOn } = useServices();
  const steps = useSelector(selectLiveSteps);
  const reading = useReading(timer, steps);
  const { isOver, index } = reading;
  const isSwim = session.sport === 'swim';
  useEffect(() => (isOver ? undefined : keepScreenOn()), [keepScreenOn, isOver]);

  return (
    <Screen
      topBar={<LiveBar session={session} reading={reading} onLeave={onLeave} />}
      footer={<Controls session={session} reading={reading} onLeave={onLeave} />}
      backdrop={<PageGlow color={useColors().zone[steps[index]?.zone]} />}
      contentContainerStyle={styles.page}
    >
      {isSwim ? (
        <PoolCard session={session} place={index} />
      ) : (
        <StepFace session={session} steps={steps} reading={reading} />
      )}
    </Screen>
  );
}

export function LiveScreen({ navigation, route }) {
  const live = useSelector(selectLive);
  const leave = () => navigation.goBack();
  return (
    <DarkTheme>
      {live ? (
        <UnderWay {...live} onLeave={leave} />
      ) : (
        <Finished sessionId={route.params.sessionId} onLeave={leave} />
      )}
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingBottom: 12 },
});
