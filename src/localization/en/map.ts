import {station} from './station';

export const map = {
  credit: '© OpenStreetMap contributors',
  station: (name: string, count: number, isFree: boolean) =>
    `${name}, ${station.ebikes(count)}, ${isFree ? 'free' : 'paid'}`,
  cluster: (stations: number, free: number) =>
    `Group of ${stations} stations, ${free > 0 ? free : 'none'} free`,
  rider: 'You are here',
  chosenPoint: 'The point you set',
  stop: (number: number) => `Stop ${number}`,
  fault: 'Part of the map could not be drawn.',
  redraw: 'Redraw map',
};
