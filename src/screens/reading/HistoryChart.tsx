import type { ReadingKind } from '@sconce/core/model';
import { scaleLinear, scaleTime } from 'd3-scale';
import { area, line } from 'd3-shape';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useColors } from '../../contexts/ThemeContext';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { convertToUnit, formatReadingValue, READING_LABELS } from '../../utils/readingText';
import { formatMoment, formatTime } from '../../utils/timeText';
import type { ChartData, ChartPoint } from './chartData';

const LINE_CHART = { height: 200, left: 38 };
const TIMELINE = { height: 84, left: 24 };
const MARGIN = { top: 8, right: 24, bottom: 24 };
const TICK_SPACING = 75;
const AXIS_FONT = { fontFamily: 'Montserrat_500Medium', fontSize: 11 };

interface HistoryChartProps {
  kind: ReadingKind;
  data: ChartData;
  dayCount: number;
}

/** A line with gaps, or a timeline for presence. Touching it shows the value under the finger. */
export function HistoryChart({ kind, data, dayCount }: HistoryChartProps): ReactNode {
  const colors = useColors();
  const unit = useTemperatureUnit();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(-1);
  const { points } = data;
  const isTimeline = kind === 'presence';
  const { height, left } = isTimeline ? TIMELINE : LINE_CHART;
  const [right, bottom] = [width - MARGIN.right, height - MARGIN.bottom];

  const timeScale = scaleTime([data.startMs, data.endMs], [left, right]);
  const [low, high] = [convertToUnit(kind, data.low, unit), convertToUnit(kind, data.high, unit)];
  const valueScale = scaleLinear(
    [kind === 'temp' ? low - 0.5 : Math.max(0, low - 2), kind === 'temp' ? high + 0.5 : high + 2],
    [bottom, MARGIN.top],
  ).nice(4);
  const getX = (point: ChartPoint): number => timeScale(point.timeMs);
  const getY = (point: ChartPoint): number =>
    valueScale(convertToUnit(kind, point.value ?? 0, unit));
  const isRecorded = (point: ChartPoint): boolean => point.value !== null;
  const pointWidth = (right - left) / points.length;

  const selectPoint = ({ x }: { x: number }): void =>
    setTouchedIndex(clamp(Math.round((x - left) / pointWidth), 0, points.length - 1));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onBegin(selectPoint)
    .onUpdate(selectPoint);
  const touchedPoint = points[touchedIndex];
  const markedPoint = touchedPoint ?? points.findLast(isRecorded);

  function buildBarsPath(value: number, top: number): string {
    const bars = points.filter((point) => point.value === value);
    return bars
      .map((point) => `M${getX(point)} ${top}h${pointWidth + 0.3}V${bottom}H${getX(point)}z`)
      .join('');
  }

  const timeline = (
    <>
      <Path d={buildBarsPath(0, bottom - 8)} fill={colors.muted} />
      <Path d={buildBarsPath(1, MARGIN.top)} fill={colors.success} />
    </>
  );
  const lineChart = (
    <>
      {valueScale.ticks(4).map((tick) => (
        <G key={tick} transform={`translate(0 ${valueScale(tick)})`}>
          <Line x1={left} x2={right} stroke={colors.divider} />
          <SvgText {...AXIS_FONT} x={left - 6} y={4} textAnchor="end" fill={colors.muted}>
            {tick}
          </SvgText>
        </G>
      ))}
      <Path
        d={area(getX, bottom, getY).defined(isRecorded)(points) ?? ''}
        fill={colors.brand}
        opacity={0.14}
      />
      <Path
        testID="chart-line"
        d={line(getX, getY).defined(isRecorded)(points) ?? ''}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markedPoint && isRecorded(markedPoint) && (
        <Circle
          cx={getX(markedPoint)}
          cy={getY(markedPoint)}
          r={5}
          fill={colors.card}
          stroke={colors.brand}
          strokeWidth={3}
        />
      )}
    </>
  );

  const describePoint = ({ timeMs, value }: ChartPoint): string =>
    `${formatMoment(timeMs)} · ${value === null ? 'No reading' : formatReadingValue(kind, value, unit)}`;
  return (
    <View className="gap-2">
      <Text
        testID="chart-readout"
        variant={touchedPoint ? 'control' : 'caption'}
        color={touchedPoint ? 'ink' : 'muted'}
        className="min-h-5"
      >
        {touchedPoint ? describePoint(touchedPoint) : 'Touch the chart to read a value.'}
      </Text>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={`${READING_LABELS[kind]} chart`}
          style={{ height }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={height}>
              <Line
                x1={left}
                x2={right}
                y1={bottom}
                y2={bottom}
                stroke={colors.divider}
                strokeWidth={2}
              />
              {timeScale.ticks((right - left) / TICK_SPACING).map((tick) => (
                <SvgText
                  {...AXIS_FONT}
                  key={tick.getTime()}
                  x={timeScale(tick)}
                  y={height - 5}
                  textAnchor="middle"
                  fill={colors.muted}
                >
                  {formatTime(tick.getTime(), dayCount === 1 ? 'time' : 'date')}
                </SvgText>
              ))}
              {isTimeline ? timeline : lineChart}
              {touchedPoint && (
                <Line
                  x1={getX(touchedPoint)}
                  x2={getX(touchedPoint)}
                  y1={0}
                  y2={bottom}
                  stroke={colors.ink}
                  strokeDasharray="3 3"
                />
              )}
            </Svg>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
