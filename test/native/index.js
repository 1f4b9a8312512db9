// All that can be checked of the phone builds without Xcode or the Android SDK, quickest first.
import './libraries.js';
import './xcodeProject.js';
import './androidProject.js';
import './ownModules.js';
import './sources.js';
import './hermes/index.js';
import './bundles.js';
