export { ZONE_LOAD_FACTORS } from './loadFactors.js';
