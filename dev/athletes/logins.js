export const SAMPLE_LOGINS = [];
