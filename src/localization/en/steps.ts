import type {RouteStep} from '../../core/routing';
import {compassPoint} from '../compassPoint';

const COMPASS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

const UNNAMED = {
  street: 'the street',
  path: 'the path',
  bikePath: 'the bike path',
  stairs: 'the stairs',
  bridge: 'the bridge',
};

const TURNS = {
  straight: 'Continue',
  slightLeft: 'Bear left',
  left: 'Turn left',
  sharpLeft: 'Turn sharp left',
  slightRight: 'Bear right',
  right: 'Turn right',
  sharpRight: 'Turn sharp right',
  uTurn: 'Turn around',
};

export function describeStep(step: RouteStep): string {
  const {maneuver, street, way, bearing} = step;
  const name = street ?? UNNAMED[way];
  return maneuver === 'depart'
    ? `Head ${compassPoint(bearing, COMPASS)} on ${name}`
    : `${TURNS[maneuver]} onto ${name}`;
}
