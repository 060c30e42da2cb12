import { join } from "node:path";

// The package's bundle lies as deep as this file, in backend/dist/bin, so one path serves both.
const ROOT = join(import.meta.dirname, "../../..");

export const RECEPTION_DIR = join(ROOT, "backend/reception");
export const WEB_DIR = join(ROOT, "frontend/dist");
