import { configure } from "@testing-library/react-native";
import { stopServer } from "./gym";
import { audio } from "./phone/audio";
import { camera } from "./phone/camera";
import { files } from "./phone/files";
import { hardware } from "./phone/hardware";
import { location } from "./phone/location";
import { microphone } from "./phone/microphone";
import { installNetwork, network } from "./phone/network";
import { notifications } from "./phone/notifications";
import { photos } from "./phone/photos";
import { storage } from "./phone/storage";
import { system } from "./phone/system";

// Only the phone's operating system is replaced; the app, its store and the server are real.
// Testing Library would count a hidden glyph as part of its button's name.
jest.mock("@expo/vector-icons/Ionicons", () => "Icon");
jest.mock(
  "@react-native-async-storage/async-storage",
  () => require("./phone/storage").asyncStorage,
);
jest.mock(
  "@react-native-community/datetimepicker",
  () => (props) =>
    require("react").createElement("DateTimePicker", {
      testID: "date picker",
      ...props,
    }),
);
jest.mock("expo-audio", () => ({
  ...require("./phone/audio").expoAudio,
  ...require("./phone/microphone").expoAudioClips,
}));
jest.mock("expo-camera", () => require("./phone/camera").expoCamera);
jest.mock("expo-constants", () => ({
  get expoConfig() {
    return {
      android: { package: "org.gymcheck.workout" },
      extra: { serverUrl: require("./phone/network").network.origin },
    };
  },
}));
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock(
  "expo-document-picker",
  () => require("./phone/files").expoDocumentPicker,
);
jest.mock("expo-file-system", () => require("./phone/files").expoFileSystem);
jest.mock("expo-font", () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock("expo-glass-effect", () => ({
  isLiquidGlassAvailable: () => false,
  isGlassEffectAPIAvailable: () => false,
}));
jest.mock("expo-haptics", () => require("./phone/hardware").expoHaptics);
jest.mock("expo-keep-awake", () => require("./phone/hardware").expoKeepAwake);
jest.mock(
  "expo-image-manipulator",
  () => require("./phone/photos").expoImageManipulator,
);
jest.mock("expo-image-picker", () => require("./phone/photos").expoImagePicker);
jest.mock("expo-location", () => require("./phone/location").expoLocation);
jest.mock("expo-network", () => require("./phone/network").expoNetwork);
jest.mock(
  "expo-notifications",
  () => require("./phone/notifications").expoNotifications,
);
jest.mock("expo-secure-store", () => require("./phone/storage").secureStore);
jest.mock("expo-sharing", () => require("./phone/files").expoSharing);
// It needs the worklet runtime of a real UI thread.
jest.mock(
  "react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings",
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// Node's FormData cannot stream a file from its address, as a phone's does.
jest.mock("../../src/device/uploadForm", () => ({
  async uploadForm({ uri, name, mimeType }) {
    const bytes = require("node:fs").readFileSync(uri.replace("file://", ""));
    const form = new FormData();
    form.append("file", new Blob([bytes], { type: mimeType }), name);
    return form;
  },
}));

installNetwork();
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Replies from the real server arrive when they do, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const part of [
    audio,
    camera,
    files,
    hardware,
    location,
    microphone,
    network,
    photos,
    notifications,
    storage,
    system,
  ])
    part.reset();
});

afterAll(stopServer);
