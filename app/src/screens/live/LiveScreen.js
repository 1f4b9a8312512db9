import { useSelector } from 'react-redux';
import { selectLive } from '../../store/live/index.js';
import { DarkTheme } from '../../theme/index.js';
import { Finished } from './Finished.js';
import { UnderWay } from './UnderWay.js';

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
