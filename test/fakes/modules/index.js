// Each file here plays a library's native half, so that the library's own JavaScript runs in tests.
// Import it before the adapter.
import './appAuth.js';
import './appleAuth.js';
import './asyncStorage.js';
import './backgroundFetch.js';
import './cues.js';
import './dateTimePicker.js';
import './device.js';
import './files.js';
import './googleSignIn.js';
import './keychain.js';
import './notifyKit.js';
import './opSqlite.js';
import './widgets.js';
