// Loaded into a production server under test, so that it can never call a real provider.
import https from 'node:https';

https.Agent.prototype.createConnection = (_options, done) => done(new Error('No outside calls'));
