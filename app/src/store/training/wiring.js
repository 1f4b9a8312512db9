export { keepDiary as catchUp, watchDiary as watch } from './diary.js';
