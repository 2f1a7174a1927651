import {common} from './common';
import {feed} from './feed';
import {firstRun} from './firstRun';
import {home} from './home';
import {nearby, saved} from './lists';
import {location} from './location';
import {map} from './map';
import {route} from './route';
import {settings, storage} from './settings';
import {station} from './station';
import {describeStep} from './steps';
import {trip} from './trip';

export const es = {
  localeTag: 'es-US',
  common,
  describeStep,
  feed,
  firstRun,
  home,
  location,
  map,
  nearby,
  route,
  saved,
  settings,
  station,
  storage,
  trip,
};
