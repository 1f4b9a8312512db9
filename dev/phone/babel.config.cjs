module.exports = require('../../app/babel.config.cjs');
