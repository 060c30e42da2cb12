import { type Colors, darkColors, lightColors } from "./palette";
import { useColorScheme } from "./useColorScheme";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}
