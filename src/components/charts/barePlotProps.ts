/** Makes a react-native-gifted-charts chart draw only its marks. `ChartFrame` has the labels and the touch area. */
export const BARE_PLOT_PROPS = {
  hideAxesAndRules: true,
  hideYAxisText: true,
  disableScroll: true,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: 0,
  endSpacing: 0,
};
