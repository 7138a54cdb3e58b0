const { cloneDeepWith } = require('es-toolkit/object');

/** An app's Expo config for its development entry: the same native set-up, plus the browser. */
function extendAppConfig(appConfig, appDirectory) {
  const relocatedConfig = cloneDeepWith(appConfig, (value) =>
    typeof value === 'string' ? value.replace(/^\.\//, `${appDirectory}/`) : undefined,
  );
  return {
    ...relocatedConfig,
    name: `${appConfig.name} Dev`,
    platforms: [...appConfig.platforms, 'web'],
    web: { favicon: relocatedConfig.icon },
  };
}

module.exports = { extendAppConfig };
