const { name, slug, version } = require("../../app.config.js");

module.exports = { name, slug, version, platforms: ["web"] };
