/** The width of the labels to the left of the plot. */
export const CHART_AXIS_WIDTH = 36;

export interface LineChartProps {
  /** Evenly spaced along the x axis; the y axis starts at 0. */
  values: number[];
  maxValue: number;
  /** Outer size, axis labels included. */
  width: number;
  height: number;
  lineColor: string;
  gridColor: string;
  labelColor: string;
  labelFontFamily: string;
}
