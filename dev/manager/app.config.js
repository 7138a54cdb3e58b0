const { extendAppConfig } = require('../apps/extendAppConfig');

module.exports = extendAppConfig(require('@tidystamp/manager/app.config'), '../../apps/manager');
