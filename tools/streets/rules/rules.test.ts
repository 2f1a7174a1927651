import {tagsOf} from '../../../test/streets/drawStreets';
import {RATES_FOR} from '.';

function directions(mode, tags) {
  const {forward, backward} = RATES_FOR[mode](tagsOf(tags));
  return ['no', 'along', 'against', 'both'][+!!forward + 2 * +!!backward];
}

test.each([
  ['residential', 'both', 'both'],
  ['motorway', 'no', 'no'],
  ['motorway_link foot=yes bicycle=yes', 'no', 'no'],
  ['trunk motorroad=yes', 'no', 'no'],
  ['construction', 'no', 'no'],
  ['service access=private', 'no', 'no'],
  ['service access=private foot=yes', 'both', 'no'],
  ['service access=no bicycle=designated', 'no', 'both'],
  ['primary bicycle=no', 'both', 'no'],
  ['primary bicycle=use_sidepath foot=use_sidepath', 'no', 'no'],
  ['primary sidewalk=no', 'no', 'both'],
  ['secondary tunnel=yes', 'no', 'both'],
  ['secondary tunnel=yes sidewalk=both', 'both', 'both'],
  ['footway', 'both', 'no'],
  ['footway bicycle=yes', 'both', 'both'],
  ['footway indoor=yes', 'no', 'no'],
  ['steps', 'both', 'no'],
  ['steps bicycle=dismount', 'both', 'no'],
  ['steps level=-1;0', 'no', 'no'],
  ['cycleway foot=no', 'no', 'both'],
  ['residential oneway=yes', 'both', 'along'],
  ['residential oneway=-1', 'both', 'against'],
  ['tertiary junction=roundabout', 'both', 'along'],
  ['residential oneway=yes cycleway:left=lane', 'both', 'along'],
  ['residential oneway=yes oneway:bicycle=no', 'both', 'both'],
  ['residential oneway=yes cycleway=opposite_lane', 'both', 'both'],
  [
    'primary oneway=yes cycleway:left=lane cycleway:left:oneway=-1',
    'both',
    'both',
  ],
  [
    'primary oneway=yes cycleway:right=track cycleway:right:oneway=no',
    'both',
    'both',
  ],
  ['path oneway:bicycle=yes', 'both', 'along'],
])('%s: walk %s, ride %s', (tags, walk, ride) => {
  expect([directions('walk', tags), directions('ride', tags)]).toEqual([
    walk,
    ride,
  ]);
});

test('a lane on one side of a two-way street helps in its own direction', () => {
  const {forward, backward} = RATES_FOR.ride(
    tagsOf('primary cycleway:right=lane'),
  );
  expect(forward).toBeLessThan(backward);
});
