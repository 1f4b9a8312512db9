import BackgroundFetch from 'react-native-background-fetch';

const INTERVAL_MINUTES = 60;

/** Runs `work` whenever the system grants time, on Android also once the app has been closed. */
export function runInBackground(work, onError) {
  const finish = taskId => BackgroundFetch.finish(taskId);
  const run = taskId =>
    work()
      .catch(onError)
      .finally(() => finish(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: INTERVAL_MINUTES,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    run,
    finish,
  ).catch(() => {
    // The athlete has switched background refresh off. The app catches up when it is opened.
  });
}
