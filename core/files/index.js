export { checkFileSize, readActivityFile } from './readActivityFile.js';
