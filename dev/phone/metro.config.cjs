const config = require('../../app/metro.config.cjs');

module.exports = {
  ...config,
  // A debug build asks Metro for `index`, so serving this folder gives it the dev entry.
  projectRoot: __dirname,
  // Metro can't serve a later part of the bundle from outside this folder, so it sends all at once.
  server: { ...config.server, rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false') },
};
