import {render, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import NativeLineChart from '../../../device/native/NativeLineChart';

const LINE_COLOR = '#028391';

function renderChart(values: number[]) {
  render(
    <NativeLineChart
      values={values}
      maxValue={80}
      width={336}
      height={141}
      lineColor={LINE_COLOR}
      gridColor="#DCE5E8"
      labelColor="#565461"
      labelFontFamily="Figtree-Regular"
    />,
  );
}

function getLinePoints() {
  const line = screen
    .UNSAFE_getAllByType(Path)
    .find(path => path.props.stroke === LINE_COLOR);
  return [...String(line?.props.d).matchAll(/([\d.]+) ([\d.]+)/g)].map(
    ([, x, y]) => ({x: Number(x), y: Number(y)}),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('labels the y axis from maxValue to 0', () => {
  renderChart([0, 80, 40]);

  const labels = screen.getAllByText(/\d/).map(label => label.props.children);

  expect(labels).toEqual(['80', '40', '0']);
});

test('spreads the values over the width beside the labels', () => {
  renderChart([0, 80, 40]);

  expect(getLinePoints().map(point => point.x)).toEqual([0, 150, 300]);
});

test('scales maxValue to the plot height', () => {
  renderChart([0, 80, 40]);

  const [lowest, highest] = getLinePoints();

  expect(lowest.y - highest.y).toBe(120);
});

test.each([[[]], [[30]], [[0, 0]]])(
  'draws %j without invalid coordinates',
  values => {
    renderChart(values);

    const paths = screen.UNSAFE_queryAllByType(Path).map(path => path.props.d);

    expect(paths.join()).not.toMatch(/NaN|Infinity/);
  },
);
