import { CameraView } from "expo-camera";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RoundButton, Row, Surface, Text } from "../../../components";
import {
  CONTENT_WIDTH,
  darkColors,
  radii,
  spacing,
  useColors,
} from "../../../theme";

interface Props {
  showsCamera: boolean;
  hint: string;
  /** Absent while scanning is paused. */
  onScan?: (code: string) => void;
  onFailure: () => void;
  onClose: () => void;
  /** The card at the foot of the screen. */
  children: ReactNode;
}

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: "0deg" }] },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

export function Scanner({
  showsCamera,
  hint,
  onScan,
  onFailure,
  onClose,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [torchIsOn, setTorchIsOn] = useState(false);
  const side = Math.min(width * 0.78, height * 0.4);
  const dimmed = [styles.fill, { backgroundColor: colors.scrim }];

  return (
    <View style={[styles.fill, { backgroundColor: darkColors.page }]}>
      <StatusBar style="light" />
      {showsCamera && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torchIsOn}
          barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
          onBarcodeScanned={onScan && (({ data }) => onScan(data))}
          onMountError={onFailure}
        />
      )}
      <View style={[dimmed, { paddingTop: insets.top }]}>
        <Row spread style={styles.controls}>
          <RoundButton icon="close" label="Close" onPress={onClose} />
          {Platform.OS !== "web" && (
            <RoundButton
              icon="flashlight-outline"
              label={torchIsOn ? "Turn the torch off" : "Turn the torch on"}
              filled={torchIsOn}
              onPress={() => setTorchIsOn(!torchIsOn)}
            />
          )}
        </Row>
      </View>
      <View style={styles.windowRow}>
        <View style={dimmed} />
        <View style={{ width: side, height: side }}>
          {CORNERS.map((corner, index) => (
            <View
              key={index}
              style={[styles.bracket, corner, { borderColor: colors.onScrim }]}
            />
          ))}
        </View>
        <View style={dimmed} />
      </View>
      <View style={[dimmed, styles.below]}>
        <Text
          variant="listTitle"
          tone="onScrim"
          align="center"
          heading
          aria-live="polite"
        >
          {hint}
        </Text>
      </View>
      <View style={[styles.foot, { bottom: insets.bottom + spacing.sm }]}>
        <Surface radius={radii.sheet} style={styles.card}>
          {children}
        </Surface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  windowRow: { flexDirection: "row" },
  bracket: {
    position: "absolute",
    width: 26,
    height: 26,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radii.button,
  },
  below: { flex: 1.6, padding: spacing.gutter },
  foot: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    alignItems: "center",
  },
  card: {
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    padding: 5,
    gap: spacing.xs,
  },
});
