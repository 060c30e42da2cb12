import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Text, TextInput, type TextInputProps } from "../../../../components";
import { TAP_SIZE, type Tone, typeScale, useColors } from "../../../../theme";

const PLACEHOLDER = "0";
/** Room for the tail of a comma, which would otherwise read as a point. */
const HEIGHT_EM = 1.2;

interface Props extends Omit<TextInputProps, "style"> {
  value: string;
  unit: string;
  tone: Tone;
  /** Given for the current set, whose numbers are oversized. */
  heroSize?: number;
  /** How far the other sets' numbers may grow with the reader's text size. */
  largestScale: number;
  style?: ViewProps["style"];
}

/**
 * A number with its unit right behind it. An input cannot size itself to its text, so an
 * unseen copy of the text places the unit, and the input lies over both as one large target.
 */
export function NumberInput({
  unit,
  tone,
  heroSize,
  largestScale,
  style,
  ...input
}: Props): ReactNode {
  const colors = useColors();
  // A line height would push an input's text off centre on iOS.
  const { lineHeight: _, ...face } = typeScale[heroSize ? "hero60" : "metric"];
  const figures = [face, heroSize !== undefined && { fontSize: heroSize }];
  const minHeight = Math.max(TAP_SIZE, (heroSize ?? 0) * HEIGHT_EM);
  const maxFontSizeMultiplier = heroSize ? 1 : largestScale;
  return (
    <View style={[styles.field, { minHeight }, style]}>
      <View aria-hidden style={styles.line}>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[figures, styles.unseen]}
        >
          {input.value || PLACEHOLDER}
        </Text>
        <Text
          variant={heroSize ? "body" : "caption"}
          tone="secondary"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {unit}
        </Text>
      </View>
      <TextInput
        {...input}
        selectTextOnFocus
        autoComplete="off"
        returnKeyType="done"
        placeholder={PLACEHOLDER}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[figures, styles.input, { color: colors[tone] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minWidth: TAP_SIZE, justifyContent: "center" },
  line: { flexDirection: "row", alignItems: "baseline", gap: 4 },
  unseen: { opacity: 0, lineHeight: undefined },
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    padding: 0,
    borderRadius: 6,
  },
});
