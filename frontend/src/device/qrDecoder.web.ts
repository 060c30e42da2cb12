import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

const overrides = { locateFile: (): string => Asset.fromModule(decoder).uri };

/** Left alone, expo-camera fetches its decoder from a CDN, and fails silently without it. */
export function prepareQrDecoder(): void {
  prepareZXingModule({ overrides });
}
