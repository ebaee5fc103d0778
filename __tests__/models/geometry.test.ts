import {nearestPointOnLine} from '@turf/nearest-point-on-line';
import fc from 'fast-check';
import {
  getBearingDeg,
  getBoundsAround,
  getDistanceM,
  offsetCoordinate,
  toLonLat,
} from '../../models/geometry';
import {projectOntoPath} from '../../models/path';

const ORIGIN = {lat: 70, lon: 25};

test('a degree of latitude is 111.2 km', () => {
  expect(getDistanceM(ORIGIN, {lat: 71, lon: 25})).toBeCloseTo(111_195, 0);
});

test('a bearing to the west is 270 degrees', () => {
  expect(getBearingDeg(ORIGIN, {lat: 70, lon: 24.99})).toBeCloseTo(270, 1);
});

test.each([58, 71])('a box at latitude %d reaches radiusM to the east', lat => {
  const center = {lat, lon: 10};

  const {maxLon} = getBoundsAround(center, 50);

  expect(getDistanceM(center, {lat, lon: maxLon})).toBeCloseTo(50, 2);
});

test('the planar edge search finds the same distance as turf on the whole path', () => {
  const coordinates = fc
    .tuple(fc.nat(60), fc.nat(359))
    .map(([distanceM, bearingDeg]) =>
      offsetCoordinate(ORIGIN, distanceM, bearingDeg),
    );

  fc.assert(
    fc.property(
      fc.array(coordinates, {minLength: 2}),
      coordinates,
      (path, target) => {
        const expected = nearestPointOnLine(
          {type: 'LineString', coordinates: path.map(toLonLat)},
          toLonLat(target),
          {units: 'metres'},
        );
        expect(projectOntoPath(path, target).distanceM).toBeCloseTo(
          expected.properties.pointDistance,
          2,
        );
      },
    ),
    {seed: 1},
  );
});
