import {render, screen} from '@testing-library/react-native';
import {processColor} from 'react-native';
import NativeGradient from '../../../device/native/NativeGradient';

test('draws the colours from top to bottom', () => {
  const colors = ['#028391', '#055083'];

  render(<NativeGradient colors={colors} />);

  expect(screen.root.props).toMatchObject({
    colors: colors.map(processColor),
    startPoint: {x: 0.5, y: 0},
    endPoint: {x: 0.5, y: 1},
  });
});
