import type {LabelKind, MapLayer} from '../core/map';
import type {ThemeName} from './colors';

export interface MapStyle extends Record<MapLayer | 'land', string> {
  /** Labels have no halo, so each must be legible on every colour above. */
  labels: Record<LabelKind, string>;
}

export const mapStyles: Record<ThemeName, MapStyle> = {
  navy: {
    land: '#141B4D',
    park: '#153A4A',
    water: '#0B3470',
    pier: '#141B4D',
    jetty: '#141B4D',
    runway: '#222A62',
    path: '#2C4470',
    lane: '#232B64',
    street: '#2A326E',
    avenue: '#363F83',
    highway: '#3F488D',
    bikePath: '#4A5399',
    labels: {
      street: '#CCCFE6',
      park: '#B9D6DE',
      water: '#B7D4FA',
      place: '#CCCFE6',
    },
  },
  light: {
    land: '#E3E6F1',
    park: '#C8DDD4',
    water: '#B5D0F2',
    pier: '#E3E6F1',
    jetty: '#E3E6F1',
    runway: '#D3D7E9',
    path: '#F8FAFC',
    lane: '#F8F9FD',
    street: '#FFFFFF',
    avenue: '#FFFFFF',
    highway: '#C6CBE5',
    bikePath: '#AEB6E6',
    labels: {
      street: '#41466C',
      park: '#294A52',
      water: '#1D467F',
      place: '#2C2F5B',
    },
  },
};

/**
 * Points wide at each whole zoom from 11 to 18. A layer that is not listed is
 * filled.
 */
export const mapLineWidths: Partial<Record<MapLayer, readonly number[]>> = {
  jetty: [0.4, 0.4, 0.6, 1, 1.6, 2.6, 4.5, 8],
  runway: [1.2, 2, 3.2, 5, 8, 16, 32, 64],
  path: [0.4, 0.4, 0.5, 0.7, 1, 1.5, 2.4, 4],
  lane: [0.3, 0.3, 0.5, 0.9, 1.6, 3, 5.5, 10],
  street: [0.3, 0.45, 0.9, 1.8, 3.4, 6.5, 13, 22],
  avenue: [0.5, 0.9, 1.8, 3.2, 5.6, 10, 18, 30],
  highway: [1.1, 1.6, 2.4, 3.8, 6.2, 11, 19, 32],
  bikePath: [0.4, 0.5, 0.7, 1, 1.4, 2, 3, 4.5],
};
