import {foldSearchText} from '../../models/searchText';
import cases from '../cases/roadNameFolding.json';

test.each(cases)('folds "$text"', ({text, expected}) => {
  expect(foldSearchText(text)).toBe(expected);
});
