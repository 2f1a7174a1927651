import type {common as english} from '../en/common';

export const common: typeof english = {
  appName: 'Dockluck',
  cancel: 'Cancelar',
  close: 'Cerrar',
  dismiss: 'Descartar',
  loading: 'Cargando',
  retry: 'Reintentar',
  undo: 'Deshacer',
  linkFailed: 'Este teléfono no pudo abrir el enlace.',
  tabs: {map: 'Mapa', nearby: 'Cerca', saved: 'Guardadas', settings: 'Ajustes'},
  filter: {label: 'Estaciones visibles', free: 'Solo gratis', all: 'Todas'},
};
