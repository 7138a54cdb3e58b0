const { extendAppConfig } = require('../apps/extendAppConfig');

module.exports = extendAppConfig(
  require('@tidystamp/companion/app.config'),
  '../../apps/companion',
);
