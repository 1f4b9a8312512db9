import { AppRegistry, NativeModules, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const INTERVAL_MINUTES = 60;
const TASK_NAME = 'FetchWhileOpen';

// Behind another app, Android fires timers only during a headless task, and the library starts one
// only once the app has been closed.
function asHeadlessTask(run) {
  AppRegistry.registerHeadlessTask(TASK_NAME, () => data => run(data.taskId));
  return taskId => NativeModules.HeadlessTasks.start(TASK_NAME, { taskId });
}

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
    Platform.OS === 'android' ? asHeadlessTask(run) : run,
    finish,
  ).catch(() => {
    // The athlete has switched background refresh off. The app catches up when it is opened.
  });
}
