// A debug build asks Metro for `index`, so serving this folder gives it the dev entry.
module.exports = { ...require('../../app/metro.config.cjs'), projectRoot: __dirname };
