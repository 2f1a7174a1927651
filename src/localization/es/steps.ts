import type {RouteStep} from '../../core/routing';
import {compassPoint} from '../compassPoint';

const COMPASS = [
  'norte',
  'noreste',
  'este',
  'sureste',
  'sur',
  'suroeste',
  'oeste',
  'noroeste',
];

const UNNAMED = {
  street: 'la calle',
  path: 'el sendero',
  bikePath: 'la ciclovía',
  stairs: 'las escaleras',
  bridge: 'el puente',
};

const TURNS = {
  straight: 'Sigue',
  slightLeft: 'Gira un poco a la izquierda',
  left: 'Gira a la izquierda',
  sharpLeft: 'Haz un giro cerrado a la izquierda',
  slightRight: 'Gira un poco a la derecha',
  right: 'Gira a la derecha',
  sharpRight: 'Haz un giro cerrado a la derecha',
  uTurn: 'Da la vuelta y sigue',
};

export function describeStep(step: RouteStep): string {
  const {maneuver, street, way, bearing} = step;
  const action =
    maneuver === 'depart'
      ? `Ve hacia el ${compassPoint(bearing, COMPASS)}`
      : TURNS[maneuver];
  return `${action} por ${street ?? UNNAMED[way]}`;
}
