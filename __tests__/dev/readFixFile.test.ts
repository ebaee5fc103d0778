import {parseFixRows} from '../../dev/replay/readFixFile';

function parseText(text: string) {
  return parseFixRows(Buffer.from(text));
}

test.each([
  ['a clean file', 'lat,lon,speed_mps\n67.25,15.39,11.5\n'],
  ['Norwegian Excel', '\ufefflat;lon;speed_mps\r\n67,25;15,39;11,5\r\n'],
  [
    'a title and empty rows',
    'Drive 1\n\nLat,LON,Speed MPS\n,,\n67.25,15.39,11.5',
  ],
  ['full column names', 'Latitude,Longitude,speed_mps\n67.25,15.39,11.5'],
  ['a space before a quote', 'lat, lon, speed_mps\n"67.25", "15.39", "11.5"'],
  ['tabs and an empty cell', 'lat\tnote\tlon\tspeed_mps\n67.25\t\t15.39\t11.5'],
  ['tabs and another order', 'speed_mps\tlon\tlat\n11.5\t15.39\t67.25\n'],
])('reads %s', (_name, text) => {
  expect(parseText(text)).toMatchObject([
    {fix: {lat: 67.25, lon: 15.39, speedMps: 11.5}},
  ]);
});

test('an empty speed is no speed', () => {
  expect(parseText('lat,lon,speed_mps\n67,15,')).toMatchObject([
    {fix: {speedMps: null}},
  ]);
});

test.each([
  ['lat,lon\n67,15\nnorth,15', 'line 3: invalid lat "north"'],
  ['lat,lon\n7460000,517000', 'line 2: invalid lat "7460000"'],
  ['lat,lon\n67,', 'line 2: invalid lon ""'],
  ['x,y\n67,15', 'no header row with the columns lat and lon'],
])('names the cause when %j is invalid', (text, message) => {
  expect(() => parseText(text)).toThrow(message);
});

test('keeps the row of a failed measurement', () => {
  expect(parseText('lat,lon,speed_mps\nNaN,nan,NaN')).toMatchObject([
    {fix: {lat: NaN, lon: NaN, speedMps: null}},
  ]);
});

test('refuses a file without time_s when the time is required', () => {
  const content = Buffer.from('time,lat,lon\n08:00:10,67,15');

  expect(() => parseFixRows(content, {isTimeRequired: true})).toThrow(
    'line 2: missing time_s',
  );
});
