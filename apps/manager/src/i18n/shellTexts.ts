import { defineTranslations } from '@tidystamp/ui/translations';

export const shellTexts = defineTranslations({
  en: {
    openMenu: 'Open menu',
    entries: {
      Sites: 'Sites',
      Alerts: 'Alerts',
      Issues: 'Issues',
      Team: 'Team',
      Reports: 'Reports',
      Settings: 'Settings',
    },
    roles: { manager: 'Manager', supervisor: 'Supervisor' },
    site: 'Site',
    allSites: 'All sites',
    offline: 'Offline.',
    offlineWithData: 'Offline. Showing data from {{time}}.',
    offlineToast: "You're offline. Connect to the internet to do this.",
    notCachedTitle: 'Not available offline',
    notCachedMessage: "This will load as soon as you're back online.",
  },
  es: {
    openMenu: 'Abrir menú',
    entries: {
      Sites: 'Sitios',
      Alerts: 'Alertas',
      Issues: 'Problemas',
      Team: 'Equipo',
      Reports: 'Informes',
      Settings: 'Ajustes',
    },
    roles: { manager: 'Gerente', supervisor: 'Supervisor' },
    site: 'Sitio',
    allSites: 'Todos los sitios',
    offline: 'Sin conexión.',
    offlineWithData: 'Sin conexión. Actualizado: {{time}}.',
    offlineToast: 'No tienes conexión. Conéctate a internet para hacer esto.',
    notCachedTitle: 'No disponible sin conexión',
    notCachedMessage: 'Se cargará en cuanto vuelvas a tener conexión.',
  },
});
