import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { attempt } from 'es-toolkit';

const STACK_FRAME = /^ +at .*[\d)]$/gm;

/** A message can quote the athlete's data, so a report only says what failed and where. */
function withoutMessage(error) {
  const kind = [error?.name ?? 'Error', error?.code].filter(Boolean).join(' ');
  const frames = error?.stack?.replace(error.message, '').match(STACK_FRAME) ?? [];
  return Object.assign(new Error(kind), { stack: [kind, ...frames].join('\n') });
}

/** Also starts reporting uncaught errors. A build without Firebase's files reports nothing. */
export function startCrashReports() {
  const [, crashlytics] = attempt(() => getApps().length > 0 && getCrashlytics());
  if (!crashlytics?.isCrashlyticsCollectionEnabled) return { record() {} };

  const reportUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaught(withoutMessage(error), isFatal));
  return {
    record(error) {
      attempt(() => recordError(crashlytics, withoutMessage(error)));
    },
  };
}
