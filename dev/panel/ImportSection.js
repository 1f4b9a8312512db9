import { useState } from 'react';
import { Button, Chips, Field, Stack } from '../../app/src/components/ui/index.js';
import { useRun } from '../../app/src/hooks/useRun.js';
import { useServices } from '../../app/src/hooks/useServices.js';
import { readRecovery } from '../../app/src/store/recovery/index.js';
import { addStravaYear, addWorkout } from './addWorkouts.js';
import { Choice } from './Choice.js';

const optionsOf = labels => Object.entries(labels).map(([value, label]) => ({ value, label }));

const SPORTS = optionsOf({ swim: 'Swim', bike: 'Bike', run: 'Run' });
const ACCESS = optionsOf({ granted: 'Allowed', denied: 'Denied', hidden: 'Denied silently' });
const NIGHTS = optionsOf({
  steady: 'Steady',
  strained: 'A bad week',
  unrecorded: 'No watch',
  denied: 'Not allowed',
});
const CONSENT = optionsOf({
  all: 'Allows all',
  public: 'Only public',
  unticked: 'Unticks activities',
  none: 'Cancels',
});

function Actions({ thunks }) {
  const run = useRun();
  return (
    <Stack row wrap gap={8}>
      {Object.entries(thunks).map(([label, thunk]) => (
        <Button
          small
          key={label}
          variant="secondary"
          label={label}
          onPress={() => run(thunk, `${label}: done`)}
        />
      ))}
    </Stack>
  );
}

export function ImportSection() {
  const { health, stravaAuth } = useServices();
  const [sport, setSport] = useState('run');
  const run = useRun();
  const { nights } = health.recovery;
  const atStrava = control => () => stravaAuth.control(control);
  return (
    <>
      <Field label="A workout that just ended">
        <Chips label="Workout" options={SPORTS} value={sport} onChange={setSport} />
        <Actions
          thunks={{
            'Add to Health': addWorkout(sport, ['health']),
            'Add to Strava': addWorkout(sport, ['strava']),
            'Add to both': addWorkout(sport, ['health', 'strava']),
          }}
        />
      </Field>
      <Choice label="Health access" options={ACCESS} state={health.access} />
      <Choice
        label="Recovery signs, once on in Connections"
        options={NIGHTS}
        state={nights}
        onChange={value => nights.set(value).then(() => run(readRecovery()))}
      />
      <Choice label="On Strava’s consent page" options={CONSENT} state={stravaAuth.consent} />
      <Field label="On Strava’s side, seen at the next sync">
        <Actions
          thunks={{
            'Add a year': addStravaYear(),
            'Delete the last': atStrava('deleteLast'),
            'Revoke access': atStrava('revoke'),
            'Rate-limit': atStrava('useUpQuota'),
            'Go down': atStrava('goDown'),
            Recover: atStrava('recover'),
          }}
        />
      </Field>
    </>
  );
}
