// Android has no button of Apple's.
export { AppleButton } from '../screens/welcome/ProviderButtons.js';
