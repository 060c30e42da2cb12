import { DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";
import { darkColors } from "./palette";
import { SANS } from "./typography";
import { useColors } from "./useColors";

const face = (weight: keyof Theme["fonts"]): Theme["fonts"]["regular"] => ({
  ...DefaultTheme.fonts[weight],
  ...(SANS && { fontFamily: SANS }),
});

const fonts = {
  regular: face("regular"),
  medium: face("medium"),
  bold: face("bold"),
  heavy: face("heavy"),
};

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      fonts,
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
