export { forEachFile } from './archives/pickedFile.js';
export { fileRecords } from './fileRecords.js';
export { readActivityFile } from './readActivityFile.js';
