import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  member: 'Soy miembro',
  memberHelp: 'Los viajes gratis son para miembros.',
  longWalk: 'Caminata larga',
  longWalkHelp: 'Si es mayor, se ofrece ir en bici.',
  shorter: 'Un minuto menos',
  longer: 'Un minuto más',
  units: 'Unidades',
  theme: 'Tema',
  themes: {navy: 'Azul', light: 'Claro'},
  language: 'Idioma',
  languages: {phone: 'Auto', en: 'English', es: 'Español'},
  pricing: 'Precios',
  pricingNotice:
    'El operador fija los precios y puede cambiarlos. Consulta la app oficial antes de viajar.',
  data: 'Datos',
  dataNotice:
    'Las cifras llegan de los datos públicos del sistema de bicis cada minuto, más o menos, así que una bici puede no estar cuando llegues.',
  mapCredit:
    'Mapa y calles © colaboradores de OpenStreetMap, bajo la Open Database License. Teselas de Protomaps.',
  notAffiliated: 'Dockluck no tiene relación con el operador.',
  version: version => `Dockluck ${version}`,
  clear: 'Borrar datos guardados',
  clearQuestion: '¿Borrar los datos guardados?',
  clearDetail:
    'Se quitarán de este teléfono tus estaciones guardadas y sus nombres, tus ajustes y las cifras almacenadas. No se puede deshacer.',
  confirmClear: 'Borrar',
};

export const storage: typeof english.storage = {
  unreadable: 'No se pudieron leer tus datos',
  unreadableHelp:
    'Tus estaciones guardadas y tus ajustes quedan como están. Puedes seguir sin ellos, pero los cambios no se guardarán.',
  skip: 'Seguir sin ellos',
  skipped:
    'No se pudieron leer tus datos, así que los cambios no se guardan. Vuelve a abrir la app o borra los datos en Ajustes.',
  writeFailed: 'No se guardaron tus cambios',
  writeFailedHelp: 'Puede que el teléfono no tenga espacio.',
  clearFailed: 'No se pudieron borrar las cifras almacenadas',
};
