import { useColorScheme } from "react-native";
import { type Colors, darkColors, lightColors } from "./palette";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}
