const { expo } = require('../app.json');

const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor };
