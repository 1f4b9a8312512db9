export { fileRecords } from './fileRecords.js';
export { checkFileSize, readActivityFile } from './readActivityFile.js';
