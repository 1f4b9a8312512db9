// A phone's SQLite is ready at once. Here it gets ready on its thread while the app's code loads.
import './database.js';

import('./start.js');
