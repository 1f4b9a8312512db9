export * from './permission.js';
export { selectIsNotifying, selectIsPunctual, selectPermission } from './phoneSlice.js';
