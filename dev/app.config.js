// Expo transpiles only the configuration file itself, so the parent's needs a TypeScript loader.
const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = requireTypeScript('../app.config.ts', __filename).default;
