import fc from 'fast-check';
import {isInBounds} from '../../models/geometry';
import {
  getRegion,
  getTargetKey,
  resolveCamera,
  STREET_ZOOM,
} from '../../models/mapCamera';
import {getScaleBar} from '../../models/mapScale';
import {getRangeBounds, getTileAt} from '../../models/mapTile';

const FAUSKE = {lat: 67.2595, lon: 15.392};
const BODO = {lat: 67.283, lon: 14.4};
const size = {width: 390, height: 700};
const padding = {top: 0, right: 0, bottom: 0, left: 0};
const coordinateInNorway = fc.record({
  lat: fc.double({min: 58, max: 71, noNaN: true}),
  lon: fc.double({min: 5, max: 31, noNaN: true}),
});

test('a fitted camera shows every coordinate', () => {
  fc.assert(
    fc.property(fc.array(coordinateInNorway, {minLength: 1}), coordinates => {
      const {bounds} = getRegion(
        resolveCamera({coordinates}, {size, padding}),
        size,
      );

      expect(coordinates.filter(item => !isInBounds(item, bounds))).toEqual([]);
    }),
    {seed: 1},
  );
});

test('a single coordinate is fitted at street zoom', () => {
  expect(resolveCamera({coordinates: [FAUSKE]}, {size, padding}).zoom).toBe(
    STREET_ZOOM,
  );
});

test('a target is centred in the area that the padding leaves', () => {
  const camera = resolveCamera(
    {center: FAUSKE},
    {size, padding: {...padding, top: 200}},
  );

  const {bounds} = getRegion(camera, size);

  const fractionFromTop =
    (bounds.maxLat - FAUSKE.lat) / (bounds.maxLat - bounds.minLat);
  expect(fractionFromTop * size.height).toBeCloseTo(450, 0);
});

test("a target's extraPadding adds to the viewport's padding", () => {
  const coordinates = [FAUSKE, BODO];
  const halfPadding = {top: 10, right: 20, bottom: 30, left: 40};
  const fullPadding = {top: 20, right: 40, bottom: 60, left: 80};

  const camera = resolveCamera(
    {coordinates, extraPadding: halfPadding},
    {size, padding: halfPadding},
  );

  expect(camera).toEqual(
    resolveCamera({coordinates}, {size, padding: fullPadding}),
  );
});

test('coordinates with equal bounds are the same target', () => {
  expect(getTargetKey({coordinates: [FAUSKE, BODO]})).toBe(
    getTargetKey({coordinates: [BODO, FAUSKE, BODO]}),
  );
});

test('tiles are numbered as in Web Mercator', () => {
  expect(getTileAt(BODO, 10)).toEqual({zoom: 10, x: 552, y: 250});
});

test('a coordinate lies in the bounds of its tile', () => {
  const tile = getTileAt(BODO, 10);

  expect(
    isInBounds(BODO, getRangeBounds({northWest: tile, southEast: tile})),
  ).toBe(true);
});

test.each([
  {lat: 60, zoom: 16, lengthM: 100, widthDp: 84},
  {lat: 70, zoom: 16, lengthM: 50, widthDp: 61},
  {lat: 70, zoom: 11, lengthM: 2000, widthDp: 77},
])(
  'the scale at $lat° and zoom $zoom is $lengthM m',
  ({lat, zoom, lengthM, widthDp}) => {
    expect(getScaleBar({center: {lat, lon: 15}, zoom})).toEqual({
      lengthM,
      widthDp: expect.closeTo(widthDp, 0),
    });
  },
);
