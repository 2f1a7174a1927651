const {ensurePacks} = require('./ensurePacks');

module.exports = ensurePacks;
