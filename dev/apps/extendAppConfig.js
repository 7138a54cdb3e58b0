/** An app's Expo config for its development entry: the same native set-up, plus the browser. */
function extendAppConfig(appConfig, appDirectory) {
  const relocatedConfig = JSON.parse(
    JSON.stringify(appConfig).replaceAll('"./assets/', `"${appDirectory}/assets/`),
  );
  return {
    ...relocatedConfig,
    name: `${appConfig.name} Dev`,
    platforms: [...appConfig.platforms, 'web'],
    web: { favicon: relocatedConfig.icon },
  };
}

module.exports = { extendAppConfig };
