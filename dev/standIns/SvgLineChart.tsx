import Svg, {G, Line, Polygon, Polyline, Text} from 'react-native-svg';
import {CHART_AXIS_WIDTH, type LineChartProps} from '../../device/LineChart';

const VERTICAL_PADDING = 10;
const GRID_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

const SvgLineChart = (props: LineChartProps) => {
  const {values, maxValue, width, height, lineColor} = props;
  const stepWidth = (width - CHART_AXIS_WIDTH) / Math.max(values.length - 1, 1);
  const getY = (fraction: number): number =>
    VERTICAL_PADDING + (1 - fraction) * (height - 2 * VERTICAL_PADDING);
  const points = values
    .map((value, index) => [
      CHART_AXIS_WIDTH + index * stepWidth,
      getY(value / maxValue),
    ])
    .join(' ');

  return (
    <Svg testID="line-chart" width={width} height={height}>
      {GRID_FRACTIONS.map(fraction => (
        <G key={fraction} transform={`translate(0 ${getY(fraction)})`}>
          <Line x1={CHART_AXIS_WIDTH} x2={width} stroke={props.gridColor} />
          <Text
            x={CHART_AXIS_WIDTH - 8}
            y={4}
            textAnchor="end"
            fontSize={12}
            fontFamily={props.labelFontFamily}
            fill={props.labelColor}>
            {String(Math.round(fraction * maxValue))}
          </Text>
        </G>
      ))}
      <Polygon
        points={`${CHART_AXIS_WIDTH},${getY(0)} ${points} ${width},${getY(0)}`}
        fill={lineColor}
        fillOpacity={0.15}
      />
      <Polyline
        points={points}
        fill="none"
        stroke={lineColor}
        strokeWidth={2}
      />
    </Svg>
  );
};

export default SvgLineChart;
