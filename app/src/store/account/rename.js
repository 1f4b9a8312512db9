import { changeProfile } from '../settings/index.js';

export const rename = typed => changeProfile({ displayName: typed.replace(/\s+/g, ' ').trim() });
