import {render, screen} from '@testing-library/react-native';
import {processColor, StyleSheet} from 'react-native';
import NativeGradient from '../../../device/native/NativeGradient';

const getGradientProps = () =>
  screen.root.find(node => String(node.type) === 'BVLinearGradient').props;

test('draws the colours from top to bottom', () => {
  const colors = ['#028391', '#055083'];

  render(<NativeGradient colors={colors} />);

  expect(getGradientProps()).toMatchObject({
    colors: colors.map(processColor),
    startPoint: {x: 0.5, y: 0},
    endPoint: {x: 0.5, y: 1},
  });
});

test('keeps padding off the native view', () => {
  const style = {padding: 24};

  render(<NativeGradient colors={['teal', 'navy']} style={style} />);

  expect(getGradientProps().style).toEqual(StyleSheet.absoluteFill);
});
