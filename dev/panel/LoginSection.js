import { Group, Row } from '../../app/src/components/ui/index.js';
import { useRun } from '../../app/src/hooks/useRun.js';
import { SAMPLE_LOGINS } from '../athletes/logins.js';
import { DEFAULT_LOGIN } from '../standIns/signIn.js';
import { Choice } from './Choice.js';
import { signInAs } from './signInAs.js';

const OUTCOMES = [
  { value: 'succeeds', label: 'Succeeds' },
  { value: 'cancelled', label: 'Is cancelled' },
  { value: 'fails', label: 'Fails' },
];

export function LoginSection({ runtime }) {
  const run = useRun();
  const { outcome } = runtime.services.signIn;
  const enter = login => run(() => signInAs(runtime, login));
  return (
    <>
      <Group label="Test logins">
        {[DEFAULT_LOGIN, ...SAMPLE_LOGINS].map(login => (
          <Row
            key={login.subject}
            title={login.name}
            detail={login.about}
            onPress={() => enter(login)}
          />
        ))}
        <Row
          title="Someone new"
          detail="A fresh account each time"
          onPress={() => enter({ subject: `new-${Date.now()}`, name: 'Robin Keller' })}
        />
      </Group>
      <Choice label="Sign-in" options={OUTCOMES} state={outcome} />
    </>
  );
}
