import { DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";
import { darkColors } from "./palette";
import { useColors } from "./useColors";

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      fonts: DefaultTheme.fonts,
      dark: colors === darkColors,
      colors: {
        primary: colors.ink,
        background: colors.page,
        card: colors.page,
        text: colors.ink,
        border: colors.track,
        notification: colors.dangerFill,
      },
    }),
    [colors],
  );
}
