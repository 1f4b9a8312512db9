import { useServices } from '../../hooks/useServices.js';

export const useStoreName = () => (useServices().platform === 'ios' ? 'apple' : 'google');
