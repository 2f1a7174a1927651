import type {feed as english} from '../en/feed';

export const feed: typeof english = {
  updated: age => `datos de hace ${age}`,
  stale: 'Los datos pueden no estar al día',
  offline: 'No tienes conexión',
  refresh: 'Actualizar',
  refreshFailed: 'No se pudo actualizar',
  loading: 'Cargando estaciones…',
  loadFailed: 'No se pudieron cargar las estaciones',
  offlineHelp: 'Las estaciones se cargarán cuando vuelva la conexión.',
  closed: 'Ninguna estación presta bicis ahora',
  closedHelp: 'Puede que el sistema esté cerrado. Consulta la app oficial.',
  noEbikeCounts: 'Estos datos no cuentan las eléctricas',
  noEbikeCountsHelp: 'Sin ese dato no se sabe qué estaciones son gratis.',
  failure: {
    unreachable: 'No se pudo conectar con la fuente de datos.',
    timeout: 'La fuente de datos tardó demasiado.',
    refused: 'La fuente de datos respondió con un error.',
    unreadable:
      'No llegaron datos de estaciones. ¿Este wifi pide identificarse?',
    empty: 'La fuente de datos no incluyó estaciones.',
    tooLarge: 'Los datos eran demasiado grandes.',
  },
};
