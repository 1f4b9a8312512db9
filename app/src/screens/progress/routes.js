import { ProgressScreen } from './ProgressScreen.js';
import { RecordScreen } from './records/RecordScreen.js';
import { ShareScreen } from './share/ShareScreen.js';

export const routes = {
  Progress: ProgressScreen,
  Record: RecordScreen,
  ShareProgress: ShareScreen,
};
