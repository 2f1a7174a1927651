import {abbreviate} from './abbreviate';

test.each([
  ['West 21st Street', 'W 21st St'],
  ['EAST HOUSTON STREET', 'E HOUSTON St'],
  ['7th Avenue South', '7th Ave S'],
  ['Avenue C', 'Ave C'],
  ['West Street', 'West St'],
  ['West End Avenue', 'West End Ave'],
  ['Court Street', 'Court St'],
  ['Central Park West', 'Central Park West'],
  ['Broadway', 'Broadway'],
])('%s is written %s', (name, short) => {
  expect(abbreviate(name)).toBe(short);
});
