import type {route as english} from '../en/route';

export const route: typeof english = {
  planning: 'Buscando el camino…',
  end: 'Terminar',
  arrive: clock => `llegada ${clock}`,
  walkTo: name => `Camina a ${name}`,
  rideTo: name => `Pedalea a ${name}`,
  legDone: 'Hecho',
  category: {free: 'gratis', paid: 'de pago', none: 'ninguna disponible'},
  steps: 'Indicaciones',
  stepsHint: 'Muestra todas las indicaciones',
  inDistance: distance => `En ${distance}`,
  forDistance: distance => `Durante ${distance}`,
  stop: {
    pickup: name => `Saca una bici clásica en ${name}`,
    dock: name => `Ancla la bici en ${name}`,
    target: name => `Llega a ${name}`,
  },
  finishLeg: {
    pickup: 'Ya tengo la bici',
    dock: 'Ya anclé la bici',
    target: 'Ya llegué',
  },
  dockFirst:
    'Ancla antes de llegar: una clásica en la estación gratis acabaría con sus viajes gratis.',
  classicFee: 'Sin membresía, el viaje en bici clásica tiene su propia tarifa.',
  noRide: {
    walkingFaster: 'A pie es más rápido.',
    noClassic: 'No hay ninguna bici clásica disponible; esta es la ruta a pie.',
    noDock:
      'No hay anclajes libres cerca de la estación; esta es la ruta a pie.',
    noBikeRoute: 'No hay forma de llegar en bici; esta es la ruta a pie.',
  },
  failure: {
    noStart:
      'Hace falta un punto de partida. Activa la ubicación o toca el mapa para fijarlo.',
    startOffMap: 'Estás demasiado lejos de las calles de este mapa.',
    endOffMap: 'Esta estación está demasiado lejos de las calles de este mapa.',
    unreachable: 'No hay ruta a pie desde aquí hasta esta estación.',
    connection: 'Las indicaciones necesitan conexión.',
    damaged: 'No se pudieron leer las calles de este teléfono.',
  },
  estimate: 'Estimación en línea recta',
  openMaps: 'Abrir en la app de mapas',
};
