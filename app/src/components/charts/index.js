export { BarChart } from './BarChart.js';
export { ChartPlaceholder } from './ChartPlaceholder.js';
export { Legend } from './Legend.js';
export { LineChart } from './LineChart.js';
export { SeasonArtwork } from './SeasonArtwork.js';
export { isPaced, velocityAxis } from './velocityAxis.js';
