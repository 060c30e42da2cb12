import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { MediaSource } from "../../../../api/mediaRequest";
import { Notice } from "../../../../components";
import { useMediaSource } from "../../../../device/mediaSource";
import { radii, useColors } from "../../../../theme";

// Beyond these, a photo is fitted inside the frame so that it cannot take over the feed.
const TALLEST = 3 / 4;
const WIDEST = 2;

interface FrameProps {
  label: string;
  aspectRatio?: number | null;
}

export function PostPhoto({
  source,
  label,
  aspectRatio,
  onError,
}: FrameProps & { source?: MediaSource; onError?: () => void }): ReactElement {
  const colors = useColors();
  const shape = Math.min(WIDEST, Math.max(TALLEST, aspectRatio ?? 1));
  return (
    <View
      style={[
        styles.frame,
        { aspectRatio: shape, backgroundColor: colors.fill },
      ]}
    >
      {source && (
        <Image
          source={source}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          // Nothing on disk, so a deleted photo does not outlive its post here.
          cachePolicy="memory"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function ServerPhoto(props: FrameProps & { url: string }): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return (
    <PhotoAttempt
      key={attempt}
      onRetry={() => setAttempt(attempt + 1)}
      {...props}
    />
  );
}

function PhotoAttempt({
  url,
  onRetry,
  ...frame
}: FrameProps & { url: string; onRetry: () => void }): ReactElement {
  const { source, failed } = useMediaSource(url);
  const [isUnreadable, setIsUnreadable] = useState(false);
  return failed || isUnreadable ? (
    <Notice
      tone="info"
      message="The photo could not be loaded."
      action={{ label: "Retry", onPress: onRetry }}
    />
  ) : (
    <PostPhoto
      source={source}
      onError={() => setIsUnreadable(true)}
      {...frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", borderRadius: radii.tile, overflow: "hidden" },
});
