import {LIMITS} from '../../models/limits';
import serverLimits from '../../server/common/field_limits.json';

test("every limit of the app equals the server's", () => {
  expect(serverLimits).toMatchObject(LIMITS);
});
