import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text, Touchable } from '../../../components';
import { useFormat } from '../../../hooks';
import { useTheme } from '../../../theme';
import useStyles, { BAR_AREA_HEIGHT, LABEL_WIDTH, VALUE_LABEL_HEIGHT } from './styles';

const MAX_BAR_WIDTH = 56;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.74;
const MIN_LABEL_SPACING = 34;

/** A label centred on `centerX`, or as near as the plot's edges allow. */
function PlotLabel({ centerX, plotWidth, overhang = 0, style, ...textProps }) {
  const styles = useStyles();
  const left = clamp(centerX - LABEL_WIDTH / 2, -overhang, plotWidth - LABEL_WIDTH + overhang);
  return (
    <Text
      aria-hidden
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      {...textProps}
      style={[styles.plotLabel, { left }, style]}
    />
  );
}

/**
 * Draws `bars` ({revenue, axisLabel, description}). BarChart's own targets are as short as their
 * bars and have no accessible name, so full-height columns above it take the presses.
 */
export function Plot({ bars, selectedIndex, onSelect }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatCompactMoney } = useFormat();
  const [width, setWidth] = useState(0);
  const columnWidth = width / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const maxRevenue = Math.max(1, ...bars.map(({ revenue }) => revenue));
  const getBarHeight = ({ revenue }) =>
    Math.max((BAR_AREA_HEIGHT * revenue) / maxRevenue, MIN_BAR_HEIGHT);
  const getLabelPosition = (index) => ({ centerX: (index + 0.5) * columnWidth, plotWidth: width });
  const labelSpacing = MIN_LABEL_SPACING * Math.max(bars[0].axisLabel.length / 3, 1);
  const labelStep = Math.ceil(labelSpacing / columnWidth);

  function getBarColor({ revenue }, index) {
    if (revenue < 0) return colors.error;
    return index === selectedIndex ? colors.chartPrimary : colors.chartMuted;
  }

  return (
    <View
      testID="revenue-plot"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.plot}
    >
      {width > 0 && (
        <>
          <View aria-hidden style={[styles.bars, { left: (columnWidth - barWidth) / 2 }]}>
            <BarChart
              data={bars.map((bar, index) => ({
                value: getBarHeight(bar),
                frontColor: getBarColor(bar, index),
              }))}
              width={width - (columnWidth - barWidth) / 2}
              height={BAR_AREA_HEIGHT}
              maxValue={BAR_AREA_HEIGHT}
              barWidth={barWidth}
              barBorderRadius={Math.min(barWidth / 3, 8)}
              spacing={columnWidth - barWidth}
              initialSpacing={0}
              endSpacing={0}
              yAxisLabelWidth={0}
              yAxisExtraHeight={0}
              xAxisThickness={0}
              yAxisThickness={0}
              animationDuration={0}
              hideAxesAndRules
              disablePress
              disableScroll
            />
          </View>
          <PlotLabel
            {...getLabelPosition(selectedIndex)}
            overhang={10}
            variant="smallStrong"
            style={{ top: BAR_AREA_HEIGHT - getBarHeight(bars[selectedIndex]) }}
          >
            {formatCompactMoney(bars[selectedIndex].revenue)}
          </PlotLabel>
          {bars.map(
            ({ axisLabel }, index) =>
              index % labelStep === Math.floor((labelStep - 1) / 2) && (
                <PlotLabel
                  key={index}
                  {...getLabelPosition(index)}
                  overhang={LABEL_WIDTH / 3}
                  variant="small"
                  color="textSecondary"
                  style={{ top: VALUE_LABEL_HEIGHT + BAR_AREA_HEIGHT + 6 }}
                >
                  {axisLabel}
                </PlotLabel>
              ),
          )}
        </>
      )}
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {bars.map(({ description }, index) => (
          <Touchable
            key={index}
            aria-label={description}
            onPress={() => onSelect(index)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
}
