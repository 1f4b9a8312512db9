import './newerBuiltIns.js';
import { live } from './athlete.js';

globalThis.live = live;
