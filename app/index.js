import './src/native/polyfills.js';
import { AppRegistry } from 'react-native';
import { App } from './App.js';
import app from './app.json';
import { runInBackground } from './src/native/backgroundFetch.js';
import { createServices } from './src/native/services.js';
import { createRuntime } from './src/runtime.js';

const runtime = createRuntime(createServices());

AppRegistry.registerComponent(app.name, () => () => <App runtime={runtime} />);
runInBackground(runtime.catchUp, runtime.services.crashReports.record);
