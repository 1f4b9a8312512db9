export { ZONE_LOAD_FACTORS } from './loadFactors.js';
export { offerEvidenceStart, thresholdOffer } from './offers.js';
export { checkTest, testTypeOfKind, thresholdOfTest, zoneKindOfTest } from './protocols.js';
export { blockTargets, ZONE_EFFORTS } from './targets.js';
export { newestTestsFirst, thresholdsOn } from './thresholds.js';
export { checkZoneBounds, ZONE_KIND_OF_SPORT, zoneOfSpeed, zoneSets } from './zoneSets.js';
