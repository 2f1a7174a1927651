import {landmarks} from '../../dev/demoTown/geography';
import {
  createTileReader,
  loadNeighbourhoods,
  project,
} from '../../src/core/map';
import {
  cameraAt,
  createMarkerSource,
  createStage,
  cutLine,
  frameMove,
  markerAt,
  toScreen,
} from '../../src/core/map/view';
import type {Exercise} from './exercise';

const {townHall, library} = landmarks;
const viewport = {width: 390, height: 844, top: 110, bottom: 260};

export const pack: Exercise = async (town, check) => {
  check('is the town’s', town.pack.cityId, town.city.id);
  const missing = town.pack.tiles.read('missing').catch(() => 'refused');
  check('refuses a file that it lacks', await missing, 'refused');
};

export const map: Exercise = async (town, check) => {
  const reader = createTileReader(town.pack.tiles);
  const {x, y} = project(townHall);
  const pictures = await Promise.all(
    [11, 14, 16].map(z =>
      reader.read({z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z)}),
    ),
  );
  check(
    'draws each zoom',
    pictures.every(({paths}) => paths.length > 0),
    true,
  );
  check(
    'has labels',
    pictures.some(each => each.labelGroups.length > 0),
    true,
  );

  const neighbourhood = (await loadNeighbourhoods(town.pack.tiles))(townHall);
  check('names a neighbourhood', typeof neighbourhood, 'string');
  return {pictures, neighbourhood};
};

export const mapView: Exercise = async (town, check) => {
  const {board, city} = town;
  const [featured] = board.free;
  const source = createMarkerSource(board.withEbikes, [featured.id]);
  const wide = cameraAt(city.centre, 11, viewport);
  const sizes = source
    .markersAround(wide, viewport)
    .map(marker => (marker.kind === 'cluster' ? marker.stations : 1));
  check(
    'clusters every station',
    sizes.reduce((a, b) => a + b),
    board.withEbikes.length,
  );

  const camera = frameMove([featured], city)(wide, viewport);
  const {x, y} = toScreen(camera, project(featured));
  const hit = markerAt(
    {x, y: y - 20},
    camera,
    source.markersAround(camera, viewport),
  );
  check(
    'finds a tapped badge',
    hit?.kind === 'station' && hit.station,
    featured,
  );

  const stage = createStage(createTileReader(town.pack.tiles), work =>
    setTimeout(work, 0),
  );
  await new Promise<void>(resolve => {
    stage.subscribe(() => stage.state().complete && resolve());
    stage.show({camera, viewport, motion: 'resting'});
  });
  check('fills the screen with tiles', stage.state().damaged, false);

  return {
    sizes,
    counted: [...source.countedIds(camera, viewport, null)],
    tiles: stage.state().tiles.length,
    pieces: cutLine([townHall, library].map(project), 1e-5),
  };
};
