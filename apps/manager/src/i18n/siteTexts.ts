import { defineTranslations } from '@tidystamp/ui/translations';

export const siteTexts = defineTranslations({
  en: {
    addSite: 'Add site',
    emptyTitle: 'Create your first site',
    emptyMessage:
      'A site is a building you clean. Add its zones, put up the codes, and scans show up here.',
    newSite: 'New site',
    saveSite: 'Save site',
    name: 'Site name',
    address: 'Address (optional)',
  },
  es: {
    addSite: 'Agregar sitio',
    emptyTitle: 'Crea tu primer sitio',
    emptyMessage:
      'Un sitio es un edificio que limpias. Agrega sus zonas, coloca los códigos y los escaneos aparecerán aquí.',
    newSite: 'Nuevo sitio',
    saveSite: 'Guardar sitio',
    name: 'Nombre del sitio',
    address: 'Dirección (opcional)',
  },
});
