export { ZONE_LOAD_FACTORS } from './loadFactors.js';
export { offerEvidenceStart, thresholdOffer } from './offers.js';
export {
  checkTest,
  knownThresholdTest,
  TEST_OF_ZONE_SET,
  testsOfZoneSet,
  thresholdOfTest,
  zoneKindOfTest,
} from './protocols.js';
export { blockTargets, ZONE_EFFORTS } from './targets.js';
export { missingResults, recordedResults } from './testResults.js';
export { levelInSport, newestTestsFirst, thresholdsOn } from './thresholds.js';
export {
  checkZoneBounds,
  heartZoneSetOf,
  kindOfZoneSet,
  measurableZoneSets,
  ZONE_KIND_OF_SPORT,
  zoneOfSpeed,
  zoneSets,
} from './zoneSets.js';
