/** Each zone's intensity as a share of threshold. An hour in a zone scores factor² × 100. */
export const ZONE_LOAD_FACTORS = { Z1: 0.55, Z2: 0.7, Z3: 0.85, Z4: 0.97, Z5: 1.1, Z6: 1.25 };
