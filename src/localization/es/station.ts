import {counted} from '../counted';
import type {station as english} from '../en/station';

export const station: typeof english = {
  tag: {
    free: 'GRATIS',
    paid: 'DE PAGO',
    none: 'SIN ELÉCTRICAS',
    closed: 'CERRADA',
  },
  ebikes: counted('eléctrica', 'eléctricas'),
  classic: counted('clásica', 'clásicas'),
  classicBikes: counted('bici clásica', 'bicis clásicas'),
  docks: counted('anclaje libre', 'anclajes libres'),
  walk: duration => `${duration} a pie`,
  reported: age => `último informe hace ${age}`,
  neverReported: 'sin hora de informe',
  gone: 'Ya no aparece en los datos',
  goneHelp: 'Puede que el operador haya quitado o movido esta estación.',
  notRenting: 'Esta estación no presta bicis.',
  notReturning: 'Esta estación no acepta devoluciones.',
  noWalk: 'Aislada: no hay ruta a pie desde aquí',
  longWayRound: (distance, duration) =>
    `Aislada: a pie son ${distance}, ${duration}`,
  byStreet: (distance, duration) =>
    `Por las calles son ${distance}, ${duration}`,
  outlook: {
    likely: 'Es probable que siga gratis al llegar',
    maybe: 'Quizá siga gratis al llegar',
    risky: 'Puede que ya no sea gratis al llegar',
  },
  lastEbike: 'Última eléctrica',
  assistTip: {
    before: 'Tras escanear, elige ',
    choice: 'asistencia baja',
    after:
      ': gratis para miembros. La asistencia completa se cobra por minuto.',
  },
  paidTip:
    'La asistencia baja solo es gratis para miembros cuando no quedan clásicas. Hasta entonces, ambas asistencias se cobran por minuto.',
  membershipNote:
    'El viaje gratis requiere membresía. Sin ella se paga por minuto.',
  walkHere: 'Ir a pie',
  bikeNearby: 'Acercarme en bici',
  save: 'Guardar',
  unsave: 'Quitar de guardadas',
};
