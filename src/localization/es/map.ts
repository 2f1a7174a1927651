import type {map as english} from '../en/map';
import {station} from './station';

export const map: typeof english = {
  credit: '© Colaboradores de OpenStreetMap',
  station: (name, count, isFree) =>
    `${name}, ${station.ebikes(count)}, ${isFree ? 'gratis' : 'de pago'}`,
  cluster: (stations, free) =>
    `Grupo de ${stations} estaciones, ${free > 0 ? free : 'ninguna'} gratis`,
  rider: 'Estás aquí',
  chosenPoint: 'El punto que fijaste',
  stop: number => `Parada ${number}`,
  fault: 'No se pudo dibujar parte del mapa.',
  redraw: 'Volver a dibujar',
};
