import type {location as english} from '../en/location';

export const location: typeof english = {
  locating: 'Buscando tu ubicación…',
  noFix:
    'Sin señal de ubicación. Revisa que esté activa o toca el mapa para fijar un punto.',
  lostFix: 'Se perdió la ubicación. Las distancias parten de la última.',
  approximate: 'Tu ubicación es aproximada; las distancias pueden variar.',
  denied:
    'Sin distancias: activa la ubicación o toca el mapa para fijar un punto.',
  blocked: 'La ubicación está bloqueada en el teléfono.',
  outside: city => `Estás fuera de ${city}. Toca el mapa para fijar un punto.`,
  manual: 'Distancias desde tu punto. Mantén pulsado para moverlo.',
  enable: 'Activar',
  openSettings: 'Abrir ajustes',
  clearPoint: 'Quitar',
};
