export { parseDuration } from './parseDuration.js';
export { parseNumber } from './parseNumber.js';
