// A phone's SQLite and its font are ready at once. Here they load while the app's code does.
import './database.js';

document.fonts.load('1em Roboto');
import('./start.js');
