export * from './steps.js';
export * from './timer.js';
