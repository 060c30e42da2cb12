import type { ExpoConfig } from "expo/config";
import { darkColors, lightColors } from "./src/theme/palette.ts";

const isDevelopment = process.env.APP_VARIANT === "development";
const appId = `${process.env.APP_ID ?? "org.gymcheck.workout"}${isDevelopment ? ".dev" : ""}`;

const CAMERA_USE = "The camera reads the check-in code at reception.";
const MICROPHONE_USE =
  "The microphone records voice messages for the gym team.";

/** Unset, the web build calls its own origin and a development build calls the computer that serves it. */
function serverUrl(): string | undefined {
  const address = process.env.SERVER_URL;
  if (!address) return undefined;
  const allowed = isDevelopment ? ["https:", "http:"] : ["https:"];
  if (!URL.canParse(address) || !allowed.includes(new URL(address).protocol)) {
    throw new Error(
      `SERVER_URL must be an address such as https://gym.example.com, but is "${address}". Plain http needs APP_VARIANT=development.`,
    );
  }
  return address.replace(/\/+$/, "");
}

const config: ExpoConfig = {
  name: isDevelopment ? "Gym Check Dev" : "Gym Check",
  slug: "gym-check-workout",
  version: "0.2.0",
  scheme: "gymcheck",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    // Without it, Focus holds back an alert that is marked time-sensitive.
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
  },
  android: {
    package: appId,
    // A backup would carry a member's saved workouts off the phone, past account deletion.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: darkColors.page,
    },
    // Without it the rest alert is inexact, and can be minutes late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      // Google Play reserves it for alarm clocks and calendars.
      "android.permission.USE_EXACT_ALARM",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: {
    name: "Gym Check Workout",
    output: "single",
    favicon: "./assets/images/favicon.png",
  },
  experiments: { baseUrl: "/app" },
  extra: { serverUrl: serverUrl() },
  plugins: [
    [
      "expo-audio",
      {
        microphonePermission: MICROPHONE_USE,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      "expo-camera",
      { cameraPermission: CAMERA_USE, microphonePermission: MICROPHONE_USE },
    ],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    [
      "expo-image-picker",
      {
        photosPermission: "You choose a photo to add to a post.",
        cameraPermission: CAMERA_USE,
        // False here would take the microphone away from chat too.
        microphonePermission: MICROPHONE_USE,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your gym asks that you are nearby when you check in, finish a workout or attend an event. Only the distance is sent.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        sounds: [
          "./assets/sounds/rest_done.wav",
          "./assets/sounds/rest_silent.wav",
        ],
        enableRemoteNotifications: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 200,
        backgroundColor: lightColors.page,
        dark: {
          image: "./assets/images/splash-dark.png",
          backgroundColor: darkColors.page,
        },
      },
    ],
  ],
};

export default config;
