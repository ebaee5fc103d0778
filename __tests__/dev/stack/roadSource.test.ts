import {checkRoadSource, DEMO_SOURCE} from '../../../dev/stack/roadSource';

const NVDB_SOURCE = 'https://nvdb.example';

test.each([
  [`${DEMO_SOURCE} --all`, `${NVDB_SOURCE} --all`],
  [`${NVDB_SOURCE} --all`, `${DEMO_SOURCE} --all`],
])('a database mirrored from %s refuses %s', (mirroredSource, source) => {
  expect(() => checkRoadSource('roads', mirroredSource, source)).toThrow(
    'dropdb roads',
  );
});

test('a database with real roads accepts more counties', () => {
  expect(() =>
    checkRoadSource('roads', `${NVDB_SOURCE} 18`, `${NVDB_SOURCE} 18,46`),
  ).not.toThrow();
});
