import { parseReps, parseWeightKg, type SetPosition } from "@gym-check/common";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, Row, Surface, Tappable, Text } from "../../../../components";
import { haptics } from "../../../../device/haptics";
import { useAppDispatch, useAppSelector } from "../../../../store/hooks";
import { toggleSet } from "../../../../store/session/actions";
import { setEdited } from "../../../../store/session/events";
import {
  findSet,
  isSameSet,
  problemWith,
  type SetDraft,
} from "../../../../store/session/openSession";
import { selectOpenSession } from "../../../../store/session/selectors";
import { radii, spacing, TAP_SIZE, useColors } from "../../../../theme";
import { formatNumber } from "../../../../utils/format";
import type { RevealRow, RowView } from "../useRevealRow";
import { NumberInput } from "./NumberInput";

const HERO_SIZE = 60;
const DIGIT_WIDTH_EM = 0.62;
/** Gutters, padding, both units and the Done button: what the two numbers cannot use. */
const BESIDE_THE_NUMBERS = 210;

/** As large as fits, so that "162.5" and "12" stay on one line of a small phone. */
function heroSizeFor(set: SetDraft, windowWidth: number): number {
  const digits = (set.weightText.length || 1) + (set.repsText.length || 1);
  const fitting =
    (windowWidth - BESIDE_THE_NUMBERS) / (digits * DIGIT_WIDTH_EM);
  return Math.min(HERO_SIZE, Math.floor(fitting));
}

/** What the other rows keep for the set's number and Done, and what "162.5 kg" and "12 reps" need. */
const BESIDE_THE_COLUMNS = 152;
const COLUMNS_WIDTH = 160;

interface Props extends SetPosition {
  setCount: number;
  reveal: RevealRow;
}

export function SetRow({ setCount, reveal, ...position }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { width } = useWindowDimensions();
  const view = useRef<RowView>(null);
  const set = useAppSelector((state) =>
    findSet(selectOpenSession(state), position),
  );
  const hasFocus = useAppSelector((state) => {
    const session = selectOpenSession(state);
    return session !== null && isSameSet(session.focus, position);
  });
  const problem = set && problemWith(set);
  // A reason makes the row taller, so it is brought into view again.
  useEffect(() => {
    if (hasFocus || problem) reveal(view.current);
  }, [hasFocus, problem, reveal]);
  if (!set) return null;

  const number = position.setIndex + 1;
  const isCurrent = hasFocus && !set.done;
  const tone = isCurrent || set.done ? "ink" : "secondary";
  const field = {
    heroSize: isCurrent ? heroSizeFor(set, width) : undefined,
    largestScale: Math.max(1, (width - BESIDE_THE_COLUMNS) / COLUMNS_WIDTH),
    onFocus: () => reveal(view.current),
  };

  function toggle(): void {
    if (dispatch(toggleSet(position))) return haptics.warning();
    haptics.tap();
    Keyboard.dismiss();
  }

  return (
    <View ref={view} collapsable={false}>
      <Surface
        radius={isCurrent ? radii.sheet : radii.row}
        style={[styles.card, isCurrent && styles.currentCard]}
      >
        {isCurrent && (
          <Row spread wrap>
            <Text variant="label">{`Set ${number} of ${setCount}`}</Text>
            {set.lastTime && (
              <Text variant="caption">
                {`Last time ${formatNumber(set.lastTime.weightKg)} × ${set.lastTime.reps}`}
              </Text>
            )}
          </Row>
        )}
        <Row gap={isCurrent ? spacing.md : spacing.xs}>
          {!isCurrent && (
            <Text variant="caption" aria-hidden style={styles.number}>
              {number}
            </Text>
          )}
          <NumberInput
            {...field}
            aria-label={`Set ${number} weight in kg`}
            inputMode="decimal"
            maxLength={7}
            unit="kg"
            value={set.weightText}
            tone={parseWeightKg(set.weightText).problem ? "danger" : tone}
            style={!isCurrent && styles.weightColumn}
            onChangeText={(text) =>
              dispatch(setEdited({ set: position, field: "weight", text }))
            }
          />
          <NumberInput
            {...field}
            aria-label={`Set ${number} repetitions`}
            inputMode="numeric"
            maxLength={4}
            unit="reps"
            value={set.repsText}
            tone={parseReps(set.repsText).problem ? "danger" : tone}
            style={styles.column}
            onChangeText={(text) =>
              dispatch(setEdited({ set: position, field: "reps", text }))
            }
          />
          <DoneToggle
            label={`Set ${number} done`}
            done={set.done}
            size={isCurrent ? 52 : TAP_SIZE}
            onPress={toggle}
          />
        </Row>
        {problem && (
          <Text variant="small" tone="danger" role="alert" aria-live="polite">
            {problem}
          </Text>
        )}
      </Surface>
    </View>
  );
}

interface ToggleProps {
  label: string;
  done: boolean;
  size: number;
  onPress: () => void;
}

function DoneToggle({ label, done, size, onPress }: ToggleProps): ReactNode {
  const colors = useColors();
  return (
    <Tappable
      role="checkbox"
      aria-checked={done}
      aria-label={label}
      onPress={onPress}
      style={[
        styles.toggle,
        { width: size, height: size },
        done
          ? { backgroundColor: colors.ink, borderColor: colors.ink }
          : { borderColor: colors.outline },
      ]}
    >
      <Icon name="checkmark" size={22} tone={done ? "onInk" : "secondary"} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  currentCard: { paddingVertical: 14, gap: spacing.xs },
  number: { minWidth: 22 },
  column: { flex: 1 },
  weightColumn: { flex: 1.3 },
  toggle: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
