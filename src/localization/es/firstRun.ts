import type {firstRun as english} from '../en/firstRun';

export const firstRun: typeof english = {
  pitch:
    'Si en una estación solo quedan eléctricas, los miembros van gratis con asistencia baja. Te decimos dónde.',
  privacy: 'Tu ubicación no sale de este teléfono',
  privacyDetail: 'Sin cuenta, anuncios ni rastreo.',
  privacyDetailWithRouter:
    'Solo se envían los dos extremos de una ruta, cuando pides indicaciones.',
  memberQuestion: '¿Eres miembro del sistema de bicis?',
  yes: 'Sí',
  no: 'No',
  answerFirst: 'Elige Sí o No. Puedes cambiarlo en Ajustes.',
  continue: 'Continuar',
  nextStep: 'Luego, el teléfono pedirá tu ubicación.',
  notAffiliated: 'Sin relación con el operador.',
};
