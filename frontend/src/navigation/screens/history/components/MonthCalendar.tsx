import { addMonths, monthOf } from "@gym-check/common";
import { createContext, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";
// The package's index would add its agenda, its timeline and Moment to the first load.
import Calendar from "react-native-calendars/src/calendar";
import { RoundButton, Row, Tappable, Text } from "../../../../components";
import { radii, spacing, useColors } from "../../../../theme";
import { formatDay, formatMonth } from "../../../../utils/formatDate";

const WEEKDAY_LETTERS = ["M", "T", "W", "T", "F", "S", "S"];
/** Seven days share the width, whatever the text size. */
const LARGEST_SCALE = 1.3;
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

interface Days {
  today: string;
  trainedDays: ReadonlySet<string>;
  selectedDay: string | undefined;
  onDayPress: (day: string) => void;
}

interface Props extends Days {
  month: string;
  onMonthChange: (month: string) => void;
}

// The library redraws a day only when its own marks change, so ours come by context.
const DaysContext = createContext<Days | null>(null);

export function MonthCalendar({
  month,
  onMonthChange,
  ...days
}: Props): ReactNode {
  return (
    <View>
      <Row>
        <Text
          variant="metric"
          maxFontSizeMultiplier={LARGEST_SCALE}
          heading
          aria-live="polite"
          style={styles.fill}
        >
          {formatMonth(month, true)}
        </Text>
        <RoundButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <RoundButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= monthOf(days.today)}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      <DaysContext value={days}>
        <Calendar
          key={month}
          initialDate={`${month}-01`}
          firstDay={1}
          hideExtraDays
          customHeader={WeekdayLetters}
          dayComponent={Day}
          theme={THEME}
          style={styles.calendar}
        />
      </DaysContext>
    </View>
  );
}

function WeekdayLetters(): ReactNode {
  return (
    <Row gap={0} aria-hidden style={styles.weekdays}>
      {WEEKDAY_LETTERS.map((letter, index) => (
        <Text key={index} variant="micro" align="center" style={styles.fill}>
          {letter}
        </Text>
      ))}
    </Row>
  );
}

function Day({ date }: { date?: DateData }): ReactNode {
  const colors = useColors();
  const days = use(DaysContext);
  if (!date || !days) return null;
  const day = date.dateString;
  const isTrained = days.trainedDays.has(day);
  const isSelected = day === days.selectedDay;
  return (
    <Tappable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${formatDay(day)}${isTrained ? ", trained" : ""}`}
      disabled={day > days.today}
      onPress={() => days.onDayPress(day)}
      style={styles.centred}
    >
      <View
        style={[
          styles.centred,
          styles.disc,
          isTrained && { backgroundColor: colors.track },
          isSelected && { backgroundColor: colors.ink },
          day === days.today && [styles.ring, { borderColor: colors.ink }],
        ]}
      >
        <Text
          variant={isTrained ? "rowTitle" : "input"}
          tone={isSelected ? "onInk" : isTrained ? "ink" : "secondary"}
          maxFontSizeMultiplier={LARGEST_SCALE}
        >
          {date.day}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Into the gutter, so that seven 44 pt days fit a 320 pt phone.
  calendar: { marginHorizontal: -14, paddingLeft: 0, paddingRight: 0 },
  weekdays: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  centred: { alignItems: "center", justifyContent: "center" },
  disc: { width: 36, height: 36, borderRadius: radii.pill },
  ring: { borderWidth: 1.5 },
});
