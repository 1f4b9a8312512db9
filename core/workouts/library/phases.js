export const UNTIL_PEAK = ['base', 'build'];
export const FROM_BUILD = ['build', 'peak'];
