import { foldForSearch, type SheetContent } from "@gym-check/common";
import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useListExerciseNamesQuery } from "../../../../api/staffApi";
import {
  Chip,
  FormField,
  RoundButton,
  Row,
  Stack,
  Surface,
  Text,
} from "../../../../components";
import { radii, spacing } from "../../../../theme";

const MAX_SUGGESTIONS = 4;

const NUMBER_FIELDS = [
  { key: "sets", label: "Sets", spoken: "sets" },
  { key: "targetReps", label: "Reps", spoken: "repetitions" },
  { key: "restSec", label: "Rest (s)", spoken: "rest in seconds" },
] as const;

interface Place {
  control: Control<SheetContent>;
  index: number;
}

interface Props extends Place {
  count: number;
  onMove: (to: number) => void;
  onRemove: () => void;
}

export function ExerciseFields({
  control,
  index,
  count,
  onMove,
  onRemove,
}: Props): ReactNode {
  const number = index + 1;
  return (
    <Surface padded radius={radii.tile}>
      <Stack>
        <Row gap={spacing.xs}>
          <Text variant="label" heading style={styles.grow}>
            {`Exercise ${number}`}
          </Text>
          <RoundButton
            icon="arrow-up"
            label={`Move exercise ${number} up`}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <RoundButton
            icon="arrow-down"
            label={`Move exercise ${number} down`}
            disabled={number === count}
            onPress={() => onMove(index + 1)}
          />
          <RoundButton
            icon="trash-outline"
            label={`Remove exercise ${number}`}
            disabled={count === 1}
            onPress={onRemove}
          />
        </Row>
        <NameField control={control} index={index} />
        <Row style={styles.numbers}>
          {NUMBER_FIELDS.map(({ key, label, spoken }) => (
            <View key={key} style={styles.grow}>
              <FormField
                numeric
                selectTextOnFocus
                control={control}
                name={`exercises.${index}.${key}`}
                label={label}
                aria-label={`Exercise ${number} ${spoken}`}
                inputMode="numeric"
              />
            </View>
          ))}
        </Row>
      </Stack>
    </Surface>
  );
}

function NameField({ control, index }: Place): ReactNode {
  const name = `exercises.${index}.exerciseName` as const;
  const { field } = useController({ control, name });
  // Suggestions do not close on blur, which comes before a tap on one of them.
  const [isTyping, setIsTyping] = useState(false);
  const known = useListExerciseNamesQuery().data?.names ?? [];
  const typed = foldForSearch(field.value.trim());
  const suggestions =
    isTyping && typed !== "" && !known.includes(field.value)
      ? known.filter((candidate) => foldForSearch(candidate).includes(typed))
      : [];
  return (
    <View>
      <FormField
        control={control}
        name={name}
        label="Name"
        aria-label={`Exercise ${index + 1} name`}
        autoComplete="off"
        onFocus={() => setIsTyping(true)}
      />
      <Row wrap style={styles.suggestions}>
        {suggestions.slice(0, MAX_SUGGESTIONS).map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => field.onChange(suggestion)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  numbers: { alignItems: "flex-start" },
  suggestions: { rowGap: 0 },
});
