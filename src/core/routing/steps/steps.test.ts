import {
  at,
  drawStreets,
  street,
  way,
} from '../../../../test/streets/drawStreets';

const sidewalk = points => way('footway footway=sidewalk', points);
const crossing = points => way('footway footway=crossing', points);
const roadway = (name, points) =>
  way('primary foot=use_sidepath', points, name);

async function stepsOf(ways, from, to) {
  const {steps} = await drawStreets(ways).streets.route('walk', from, to);
  return steps.map(
    step => `${step.maneuver} ${step.street ?? step.way} ${step.distanceM}`,
  );
}

test('sidewalks take the names of their streets, and crossings are not steps', async () => {
  const ways = [
    roadway('Main Street', '100,500 900,500'),
    roadway('Side Street', '300,100 300,900'),
    roadway('Bergen Street', '700,100 700,900'),
    sidewalk('100,490 290,490'),
    crossing('290,490 310,490'),
    sidewalk('310,490 500,490'),
    crossing('500,490 500,510'),
    sidewalk('500,510 690,510 690,900'),
  ];
  expect(await stepsOf(ways, at(100, 490), at(690, 810))).toEqual([
    'depart Main Street 610',
    'left Bergen Street 300',
  ]);
});

test.each([
  ['straight', 500, 900],
  ['slightRight', 740, 820],
  ['right', 900, 500],
  ['sharpRight', 740, 180],
  ['slightLeft', 260, 820],
  ['left', 100, 500],
  ['sharpLeft', 260, 180],
])('tells a %s turn', async (maneuver, x, y) => {
  const ways = [
    street('A', '500,100 500,500'),
    street('B', `500,500 ${x},${y}`),
  ];
  expect(await stepsOf(ways, at(500, 100), at(x, y))).toEqual([
    'depart A 400',
    `${maneuver} B 400`,
  ]);
});

test('in a park, tells forks, stairs and bridges but not bends', async () => {
  const ways = [
    way('footway', '100,100 200,100 200,200 200,300'),
    way('footway', '200,200 300,200'),
    way('steps', '300,200 315,200'),
    way('footway bridge=yes', '315,200 400,200'),
  ];
  expect(await stepsOf(ways, at(100, 100), at(400, 200))).toEqual([
    'depart path 200',
    'right path 100',
    'straight stairs 15',
    'straight bridge 85',
  ]);
});

test('sets off along the street, not towards it', async () => {
  const {streets} = drawStreets([street('A', '100,500 900,500')]);
  const {steps} = await streets.route('walk', at(800, 540), at(200, 500));
  expect(steps).toEqual([
    {
      maneuver: 'depart',
      street: 'A',
      way: 'street',
      bearing: 270,
      distanceM: 640,
    },
  ]);
});
