export { fileRecords } from './fileRecords.js';
export { checkFileSize } from './fileSize.js';
export { readActivityFile } from './readActivityFile.js';
