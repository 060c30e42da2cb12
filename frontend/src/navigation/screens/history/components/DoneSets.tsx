import type { SetLog } from "@gym-check/common";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RoundButton, Row, Stack, Text } from "../../../../components";
import { spacing } from "../../../../theme";
import { formatKg } from "../../../../utils/sessionMetrics";

interface Props {
  sets: SetLog[];
  onOpenExercise?: (exerciseName: string) => void;
}

export function DoneSets({ sets, onOpenExercise }: Props): ReactNode {
  const done = sets.filter((set) => set.done);
  if (done.length === 0) return <Text tone="secondary">No set was done.</Text>;
  const names = new Map(
    done.map((set) => [set.exerciseIndex, set.exerciseName]),
  );
  return [...names].map(([exerciseIndex, name]) => (
    <Row key={exerciseIndex} style={styles.exercise}>
      <Stack gap={2} style={styles.words}>
        <Text variant="listTitle">{name}</Text>
        {done
          .filter((set) => set.exerciseIndex === exerciseIndex)
          .map(({ setIndex, weightKg, reps }) => (
            <Row key={setIndex} accessible wrap style={styles.set}>
              <Text variant="caption" style={styles.number}>
                {`Set ${setIndex + 1}`}
              </Text>
              <Text>{`${formatKg(weightKg)} × ${reps}`}</Text>
            </Row>
          ))}
      </Stack>
      {onOpenExercise && (
        <RoundButton
          icon="trending-up"
          label={`Chart of ${name}`}
          onPress={() => onOpenExercise(name)}
        />
      )}
    </Row>
  ));
}

const styles = StyleSheet.create({
  exercise: { alignItems: "flex-start", paddingTop: spacing.sm },
  words: { flex: 1 },
  set: { rowGap: 0 },
  number: { minWidth: 44 },
});
