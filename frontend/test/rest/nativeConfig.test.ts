import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { Platform } from "react-native";

const appDir = join(__dirname, "../..");

function expoJson(command, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const script = join(require.resolve("expo/package.json"), "../bin", command);
  const output = execFileSync(process.execPath, [script, ...args, "--json"], {
    cwd: appDir,
    env: { ...env, APP_VARIANT: "" },
  });
  return JSON.parse(output.toString());
}

let config;
beforeAll(() => {
  config = expoJson("cli", "config", "--type", "introspect");
});

const pluginOptions = (name) => config.plugins.find(([id]) => id === name)[1];

/** Introspection leaves out what the libraries' own manifests add at build time. */
function permissionsOfLibraries() {
  const { modules } = expoJson("autolinking", "resolve", "-p", "android");
  return modules
    .flatMap(({ projects }) => projects)
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(
        /<uses-permission\s+android:name="([^"]+)"/g,
      ),
    ])
    .map(([, name]) => name);
}

if (Platform.OS === "android") {
  const manifest = () => config._internal.modResults.android.manifest.manifest;

  test("Android gets exactly these permissions: SCHEDULE_EXACT_ALARM, and never USE_EXACT_ALARM", () => {
    const entries = manifest()["uses-permission"].map(({ $ }) => $);
    const removed = entries
      .filter((entry) => entry["tools:node"] === "remove")
      .map((entry) => entry["android:name"]);
    const declared = entries.map((entry) => entry["android:name"]);
    const merged = [...new Set([...declared, ...permissionsOfLibraries()])]
      .filter((name) => !removed.includes(name))
      .map((name) => name.replace("android.permission.", ""));

    expect(removed).toContain("android.permission.USE_EXACT_ALARM");
    expect(merged.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  test("Android gets no background service", () => {
    expect(manifest().application[0].service ?? []).toEqual([]);
  });
} else {
  const ios = () => config._internal.modResults.ios;

  test("iOS gets the time-sensitive entitlement, and no push or background mode", () => {
    expect(ios().entitlements).toEqual({
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
    expect(ios().infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test("iOS can ask for exactly these", () => {
    const keys = Object.keys(ios().infoPlist);
    expect(
      keys.filter((key) => key.includes("UsageDescription")).sort(),
    ).toEqual([
      "NSCameraUsageDescription",
      // The development client's, which its build phase strips from a release.
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });
}

test("the two bundled sounds are short PCM files: one audible, one silent", () => {
  const sounds = pluginOptions("expo-notifications").sounds.map((path) => {
    const file = readFileSync(join(appDir, path));
    const samples = file.subarray(44);
    return {
      name: basename(path),
      format: `${file.toString("ascii", 8, 12)} ${file.readUInt16LE(20)}`,
      isShort: samples.length / file.readUInt32LE(28) < 2,
      isSilent: samples.every((byte) => byte === 0),
    };
  });
  const pcm = { format: "WAVE 1", isShort: true };
  expect(sounds).toEqual([
    { ...pcm, name: "rest_done.wav", isSilent: false },
    { ...pcm, name: "rest_silent.wav", isSilent: true },
  ]);
});
