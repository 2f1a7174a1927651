import type {home as english} from '../en/home';

export const home: typeof english = {
  freeCount: count => `${count} gratis`,
  noneFree: isStale =>
    isStale
      ? 'Ninguna era gratis en los últimos datos'
      : 'No hay eléctricas gratis ahora',
  membersOnly: 'Los viajes gratis son para miembros',
  looking: 'Buscando la más cercana…',
  noFreeWalk: 'Desde aquí no se llega a pie a ninguna estación gratis.',
  noEbikeWalk: 'Desde aquí no se llega a pie a ninguna eléctrica.',
  noEbikes: 'Ninguna estación tiene eléctricas.',
  nearestPaid: 'Eléctrica de pago más cercana',
  nearMapCentre: 'La más cercana al centro del mapa',
  go: 'Ir',
  closestPaid: 'Más cercana (de pago):',
  closestFree: 'Más cercana (gratis):',
  savedFree: 'Guardada y gratis:',
  recentre: 'Centrar',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
};
