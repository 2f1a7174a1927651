import type {LabelKind, MapLayer} from '../../../src/core/map';
import type {SpotKind} from '../schema';
import type {Spacing} from './labelBoard';

/** How each kind of named point is written, and at which zooms. */
export const SPOT_RULES: Record<
  SpotKind,
  {kind: LabelKind; from: number; to: number}
> = {
  borough: {kind: 'place', from: 11, to: 11},
  town: {kind: 'place', from: 11, to: 14},
  district: {kind: 'place', from: 11, to: 14},
  neighbourhood: {kind: 'place', from: 12, to: 14},
  island: {kind: 'place', from: 12, to: 14},
  water: {kind: 'water', from: 11, to: 18},
  park: {kind: 'park', from: 13, to: 18},
};

/** The zoom from which each layer is named, in the order of claiming room. */
export const WAY_RULES: readonly {layer: MapLayer; from: number}[] = [
  {layer: 'water', from: 12},
  {layer: 'avenue', from: 13},
  {layer: 'street', from: 14},
  {layer: 'highway', from: 14},
  {layer: 'lane', from: 16},
  {layer: 'bikePath', from: 16},
  {layer: 'path', from: 17},
];

/** Paths that only repeat the name of the street beside them. */
export const UNHELPFUL_NAME =
  /\b(bike ?(lane|path|way)|bicycle|cycle|sidewalk)/i;

/** A longer name of a point is set on two lines. */
export const WIDEST_LINE = 95;

export function spotSpacing(zoom: number): Spacing {
  return {margin: zoom < 13 ? 9 : 6, repeat: 300};
}

// Gaps double before the next zoom takes over, and a phone is 390 points wide.
export const WAY_SPACING: Record<string, Spacing> = {
  12: {margin: 4, repeat: 400},
  13: {margin: 9, repeat: 300},
  14: {margin: 4.5, repeat: 260},
  '14+': {margin: 9, repeat: 300},
  15: {margin: 7, repeat: 240},
  '15+': {margin: 6, repeat: 280},
  16: {margin: 7, repeat: 220},
  17: {margin: 7, repeat: 200},
  18: {margin: 7, repeat: 160},
};
