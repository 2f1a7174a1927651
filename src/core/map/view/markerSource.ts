import {isWithin, nearestFirst, type Bounds, type LatLon} from '../../geo';
import type {LiveStation} from '../../stations';
import {project, unproject} from '../mercator';
import {holds, type Box} from './box';
import {
  boxAboveCard,
  boxInView,
  clearCentre,
  toWorld,
  zoomAt,
  type Camera,
  type Viewport,
} from './camera';
import {clusterAt} from './clusters';
import type {Marker, StationMarker} from './marker';
import {widenToGrid} from './tileGrid';

export interface MarkerSource {
  /** The markers on screen and just off it, in an order that a pan keeps. */
  markersAround(camera: Camera, viewport: Viewport): Marker[];
  /** The paid stations that show their count. */
  countedIds(
    camera: Camera,
    viewport: Viewport,
    rider: LatLon | null,
  ): ReadonlySet<string>;
}

/** From this zoom up nothing is clustered, and paid stations show counts. */
export const STREET_ZOOM = 15;
/** Points past the screen's edge in which markers and lines wait, drawn. */
export const OFFSCREEN_MARGIN = 76;
/** Wide enough that the edge of what is clustered changes nothing in view. */
const CLUSTERED_MARGIN = 140;
const COUNTED_STATIONS = 30;

function boundsOf({left, top, right, bottom}: Box): Bounds {
  const {lat: north, lon: west} = unproject({x: left, y: top});
  const {lat: south, lon: east} = unproject({x: right, y: bottom});
  return {west, south, east, north};
}

/** A plain loop: this runs over every station for each step of a pan. */
function stationsIn(
  {west, south, east, north}: Bounds,
  stations: readonly LiveStation[],
): LiveStation[] {
  const found = [];
  for (let i = 0; i < stations.length; i++) {
    const {lat, lon} = stations[i];
    if (lon >= west && lon <= east && lat >= south && lat <= north) {
      found.push(stations[i]);
    }
  }
  return found;
}

/** Does no work until asked, and clusters only the tiles round the view. */
export function createMarkerSource(
  stations: readonly LiveStation[],
  featuredIds: readonly string[],
): MarkerSource {
  let clustered: {key: string; markers: Marker[]} | undefined;
  const isFeatured = ({id}: LiveStation) => featuredIds.includes(id);

  function markerOf(station: LiveStation): StationMarker {
    const {x, y} = project(station);
    return {kind: 'station', x, y, station, featured: isFeatured(station)};
  }

  function clusteredAt(
    zoom: number,
    camera: Camera,
    viewport: Viewport,
  ): Marker[] {
    const block = widenToGrid(
      boxInView(camera, viewport, CLUSTERED_MARGIN),
      zoom,
    );
    const key = `${zoom} ${Object.values(block)}`;
    if (clustered?.key !== key) {
      const near = stationsIn(boundsOf(block), stations);
      const markers = clusterAt(
        zoom,
        near.filter(station => !isFeatured(station)),
      ).concat(near.filter(isFeatured).map(markerOf));
      clustered = {key, markers};
    }
    return clustered.markers;
  }

  return {
    markersAround(camera, viewport) {
      // The strip under the card serves as the bottom margin.
      const height =
        viewport.height - Math.min(viewport.bottom, OFFSCREEN_MARGIN);
      const shown = {...viewport, height};
      const box = boxInView(camera, shown, OFFSCREEN_MARGIN);
      // By half zooms, or clusters would reach twice as far as they need to.
      const zoom = Math.floor(zoomAt(camera.span) * 2) / 2;
      return zoom >= STREET_ZOOM
        ? stationsIn(boundsOf(box), stations).map(markerOf)
        : clusteredAt(zoom, camera, shown).filter(marker => holds(box, marker));
    },

    countedIds(camera, viewport, rider) {
      const ids = new Set<string>();
      if (zoomAt(camera.span) < STREET_ZOOM) {
        return ids;
      }
      const visible = boundsOf(boxAboveCard(camera, viewport));
      const from =
        rider && isWithin(rider, visible)
          ? rider
          : unproject(toWorld(camera, clearCentre(viewport)));
      const paid = stationsIn(visible, stations).filter(
        ({category}) => category === 'paid',
      );
      for (const {id} of nearestFirst(from, paid)) {
        if (ids.add(id).size === COUNTED_STATIONS) {
          break;
        }
      }
      return ids;
    },
  };
}
