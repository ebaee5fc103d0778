import {View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import designTokens from '../../assets/designTokens.json';
import {CHART_AXIS_WIDTH, type LineChartProps} from '../LineChart';

const SECTION_COUNT = 2;
/** Fits half the height of the top and bottom labels. */
const VERTICAL_PADDING = 8;
/** The library adds this to the plot height and the paddings. */
const LIBRARY_EXTRA_HEIGHT = 5;

const NativeLineChart = ({
  values,
  maxValue,
  width,
  height,
  lineColor,
  gridColor,
  labelColor,
  labelFontFamily,
}: LineChartProps) => (
  <View style={{width, height}}>
    <LineChart
      data={values.map(value => ({value}))}
      maxValue={maxValue}
      noOfSections={SECTION_COUNT}
      showFractionalValues={false}
      width={width - CHART_AXIS_WIDTH}
      height={height - 2 * VERTICAL_PADDING - LIBRARY_EXTRA_HEIGHT}
      yAxisExtraHeight={VERTICAL_PADDING}
      xAxisLabelsHeight={VERTICAL_PADDING}
      yAxisLabelWidth={CHART_AXIS_WIDTH}
      initialSpacing={0}
      adjustToWidth
      disableScroll
      hideDataPoints
      areaChart
      color={lineColor}
      startFillColor={lineColor}
      endFillColor={lineColor}
      startOpacity={0.3}
      endOpacity={0.02}
      rulesType="solid"
      rulesColor={gridColor}
      xAxisColor={gridColor}
      yAxisThickness={0}
      yAxisTextStyle={{
        color: labelColor,
        fontFamily: labelFontFamily,
        fontSize: designTokens.fontSize.small,
      }}
    />
  </View>
);

export default NativeLineChart;
