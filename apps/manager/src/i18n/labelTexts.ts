import { defineTranslations } from '@tidystamp/ui/translations';

export const labelTexts = defineTranslations({
  en: {
    scanPrompt: 'Scan after cleaning',
    singleFileName: 'Label',
    sheetFileName: 'Labels',
    title: 'Print labels',
    introduction: 'Six to a page, with cut lines. Put each one up where cleaners finish the zone.',
    selectedCount: '{{selectedCount}} of {{totalCount}} selected',
    print_one: 'Print / Share {{count}} label',
    print_other: 'Print / Share {{count}} labels',
    pageCount_one: '{{count}} page',
    pageCount_other: '{{count}} pages',
    noSelection: 'Choose at least one zone',
    emptyTitle: 'No labels to print yet',
    emptyMessage: 'Each zone of this site gets its own label.',
    addZones: 'Add zones',
  },
  es: {
    scanPrompt: 'Escanea después de limpiar',
    singleFileName: 'Etiqueta',
    sheetFileName: 'Etiquetas',
    title: 'Imprimir etiquetas',
    introduction:
      'Seis por página, con líneas de corte. Coloca cada una donde se termina de limpiar la zona.',
    selectedCount: 'Selección: {{selectedCount}} de {{totalCount}}',
    print_one: 'Imprimir {{count}} etiqueta',
    print_other: 'Imprimir {{count}} etiquetas',
    pageCount_one: '{{count}} página',
    pageCount_other: '{{count}} páginas',
    noSelection: 'Elige al menos una zona',
    emptyTitle: 'Aún no hay etiquetas',
    emptyMessage: 'Cada zona de este sitio tiene su propia etiqueta.',
    addZones: 'Agregar zonas',
  },
});
