import {locateReference} from '../../models/referencePosition';
import {parseReferenceQuery} from '../../models/referenceQuery';
import {decodeSegment, type EncodedSegment} from '../../models/roadSegment';
import {cases, segments} from '../cases/referencePositions.json';

const roadSegments = segments.map(segment =>
  decodeSegment(segment as EncodedSegment, 'test-version'),
);

test.each(cases)('$name', ({text, expected}) => {
  const positions = locateReference(roadSegments, parseReferenceQuery(text)!);

  expect(positions).toMatchObject(
    expected.map(({label, lat, lon, outOfRange}) => ({
      reference: {label},
      coordinate: {lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5)},
      outOfRange,
    })),
  );
});
