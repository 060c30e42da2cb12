import { Camera, type PermissionResponse } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { prepareQrDecoder } from "./qrDecoder";

export type CameraAccess = "asking" | "granted" | "denied";

/** Asks once, and looks again when the member returns from the phone's settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>("asking");

  useEffect(() => {
    const follow = (answer: Promise<PermissionResponse>): void => {
      answer.then(
        ({ granted }) => setAccess(granted ? "granted" : "denied"),
        () => setAccess("denied"),
      );
    };
    prepareQrDecoder();
    follow(Camera.requestCameraPermissionsAsync());
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") follow(Camera.getCameraPermissionsAsync());
    });
    return () => subscription.remove();
  }, []);

  return access;
}
