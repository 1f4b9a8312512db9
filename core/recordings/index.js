export { betterBests } from './bestEfforts.js';
export { activityRecording, chartPoints, unpackRecording } from './recording.js';
export { recordingRecords, sensorsOf, summariseRecording, summariseSensors } from './summary.js';
