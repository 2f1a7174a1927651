import {MAX_LABEL_LENGTH} from '../../core/saved';
import type * as english from '../en/lists';

export const nearby: typeof english.nearby = {
  search: 'Buscar estaciones',
  clearSearch: 'Borrar búsqueda',
  noMatch: 'Ninguna estación coincide',
  noMatchHelp: 'Prueba con una calle y su cruce, como “w 21 & 6 av”.',
  showAll: 'Ver todas las eléctricas',
  fromCityCentre: 'Sin distancias. La lista parte del centro de la ciudad.',
};

export const saved: typeof english.saved = {
  title: 'Guardadas',
  empty: 'Guarda una estación desde su ficha.',
  emptyHelp:
    'Toca una estación y luego la estrella. Aquí verás sus bicis al momento.',
  findStation: 'Buscar una estación',
  waiting: 'Esperando datos',
  rename: 'Renombrar',
  renameTitle: 'Renombrar estación',
  labelFor: name => `Nombre para ${name}`,
  confirmRename: 'Guardar',
  refusal: {
    empty: 'El nombre no puede estar vacío.',
    tooLong: `El nombre admite hasta ${MAX_LABEL_LENGTH} caracteres.`,
  },
  delete: 'Eliminar',
  deleted: 'Se quitó de tus guardadas',
  turnedFree: label => `${label} es gratis ahora`,
  alsoFree: labels => `También: ${labels}`,
  show: 'Ver',
};
