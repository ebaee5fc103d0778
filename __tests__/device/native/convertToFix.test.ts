import {convertToFix} from '../../../device/native/convertToFix';

const COORDS = {latitude: 67.26, longitude: 15.39, accuracy: 4};

test.each([5000, '1970-01-01T00:00:05.000Z'])(
  'converts a position with the timestamp %j',
  timestamp => {
    const fix = convertToFix({
      coords: {...COORDS, speed: 12, heading: 0},
      timestamp,
    });

    expect(fix).toEqual({
      lat: 67.26,
      lon: 15.39,
      accuracyM: 4,
      speedMps: 12,
      headingDeg: 0,
      recordedAt: 5000,
    });
  },
);

test.each([-1, null, undefined])(
  'converts a speed and heading of %s to null',
  value => {
    const fix = convertToFix({
      coords: {...COORDS, speed: value, heading: value},
      timestamp: 0,
    });

    expect(fix).toMatchObject({speedMps: null, headingDeg: null});
  },
);

test('gives a stationary device no heading', () => {
  const fix = convertToFix({
    coords: {...COORDS, speed: 0, heading: 0},
    timestamp: 0,
  });

  expect(fix).toMatchObject({speedMps: 0, headingDeg: null});
});
