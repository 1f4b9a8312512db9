export { BarChart } from './BarChart.js';
export { Legend } from './Legend.js';
export { LineChart } from './LineChart.js';
export { SeasonArtwork } from './SeasonArtwork.js';
