import { useEffect } from "react";
import { View } from "react-native";

let mounted;

export const camera = {
  isAllowed: true,
  /** Reports a QR code as a camera does: over and over, without waiting for a render. */
  see(data, times = 1) {
    const report = mounted?.onBarcodeScanned;
    for (let count = 0; count < times; count += 1)
      report?.({ type: "qr", data });
  },
  reset() {
    camera.isAllowed = true;
  },
};

const permission = async () => ({ granted: camera.isAllowed });

export const expoCamera = {
  Camera: {
    getCameraPermissionsAsync: permission,
    requestCameraPermissionsAsync: permission,
  },
  CameraView(props) {
    useEffect(() => {
      mounted = props;
      return () => {
        mounted = undefined;
      };
    });
    return <View testID="camera" />;
  },
};
