const { name, slug, version, scheme, platforms } = require('../../app.config');

// This project only serves JavaScript. The development build comes from the repository root.
module.exports = { name, slug, version, scheme, platforms };
