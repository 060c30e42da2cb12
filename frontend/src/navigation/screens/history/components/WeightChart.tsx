import type { BestWeight } from "@gym-check/common";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polyline } from "react-native-svg";
import { EmptyState, Row, Surface, Text } from "../../../../components";
import { spacing, useColors } from "../../../../theme";
import { formatNumber } from "../../../../utils/format";
import { formatDate } from "../../../../utils/formatDate";
import { formatKg } from "../../../../utils/sessionMetrics";
import { CHART_HEIGHT, INSET, layOutChart } from "../chartLayout";

/** Past this many, dots merge into a thick line. */
const MOST_DOTS = 40;
/** The axes have fixed room. The list below gives every figure at full size. */
const LARGEST_LABEL_SCALE = 1.2;

function describe({ day, weightKg }: BestWeight): string {
  return `${formatKg(weightKg)} on ${formatDate(day)}`;
}

export function WeightChart({ bests }: { bests: BestWeight[] }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(280);
  const [first] = bests;
  const last = bests.at(-1);
  if (!first || !last || first === last) {
    return <EmptyState message="A chart needs two days of this exercise." />;
  }
  const { dots, gridLines } = layOutChart(bests, width);
  return (
    <Surface
      accessible
      role="img"
      aria-label={`Chart of best weight, from ${describe(first)} to ${describe(last)}. Each day is listed below.`}
    >
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          {gridLines.map(({ y }) => (
            <Line
              key={y}
              x1={INSET.left}
              x2={width - INSET.right}
              y1={y}
              y2={y}
              stroke={colors.track}
              strokeDasharray="4 4"
            />
          ))}
          <Polyline
            points={dots.map(({ x, y }) => `${x},${y}`).join(" ")}
            fill="none"
            stroke={colors.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {dots.length <= MOST_DOTS &&
            dots.map(({ day, x, y }) => (
              <Circle key={day} cx={x} cy={y} r={4} fill={colors.ink} />
            ))}
        </Svg>
        {gridLines.map(({ weightKg, y }) => (
          <Text
            key={weightKg}
            variant="caption"
            align="right"
            maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
            style={[styles.weight, { top: y }]}
          >
            {formatNumber(weightKg)}
          </Text>
        ))}
        <Row spread style={styles.dates}>
          {[first, last].map(({ day }) => (
            <Text
              key={day}
              variant="caption"
              maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
              style={styles.date}
            >
              {formatDate(day)}
            </Text>
          ))}
        </Row>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  weight: {
    position: "absolute",
    width: INSET.left - spacing.sm,
    marginTop: -9,
    fontSize: 11,
  },
  dates: {
    position: "absolute",
    left: INSET.left,
    right: INSET.right,
    bottom: 6,
  },
  date: { fontSize: 11 },
});
