import type {trip as english} from '../en/trip';

export const trip: typeof english = {
  threat: {
    targetPaid: 'Tu estación ya no es gratis.',
    targetEmpty: 'Se llevaron la última eléctrica de tu estación.',
    targetClosed: 'Tu estación dejó de prestar bicis.',
    pickupEmpty: 'Ya no quedan clásicas donde ibas a sacar una.',
    dockFull: 'Ya no hay lugar donde ibas a anclar.',
    dockTurnedFree:
      'Donde ibas a anclar ya es gratis. Con una clásica dejará de serlo.',
  },
  taken: count =>
    count === 1
      ? 'Se llevaron una eléctrica.'
      : `Se llevaron ${count} eléctricas.`,
  added: count =>
    count === 1 ? 'Llegó una eléctrica.' : `Llegaron ${count} eléctricas.`,
  turnedFree: 'Tu estación ya es gratis.',
  reopened: 'Tu estación vuelve a prestar eléctricas.',
  left: count => `${count === 1 ? 'Queda' : 'Quedan'} ${count}.`,
  leftAndFree: count =>
    `${count === 1 ? 'Queda' : 'Quedan'} ${count} y sigue gratis.`,
  seeBackup: 'Ver opciones',
  findingBackup: 'Buscando otra opción…',
  noBackup: 'No hay otra opción al alcance desde aquí.',
  via: {
    dock: name => `ancla en ${name}`,
    pickup: name => `clásica en ${name}`,
  },
  shortcut: 'Una estación más cercana ya es gratis.',
  haveYouDocked: '¿Ya anclaste la bici clásica?',
  doNotDockHere: 'Si la anclas aquí, esta estación dejará de ser gratis.',
  arrived: 'Llegaste',
  guidance: {
    checking: 'Comprobando las últimas cifras…',
    unconfirmed:
      'No se pudieron comprobar las cifras. Cuenta con la tarifa por minuto, salvo que la app oficial indique otra cosa.',
    free: 'Esta estación es gratis ahora. Tras escanear, elige asistencia baja para el viaje gratis, o completa para pagar.',
    paid: 'Aquí hay clásicas, así que una eléctrica se cobra por minuto con cualquier asistencia.',
    nonMember: 'Sin membresía pagas por minuto, con cualquier asistencia.',
    none: 'Ahora no hay ninguna eléctrica disponible aquí.',
  },
  confirmPrice: 'Confirma el precio en la app oficial al desbloquear.',
  openScanner: 'Escanear en la app oficial',
};
