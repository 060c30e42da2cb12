export * from "./geometry";
export * from "./palette";
export * from "./textScale";
export * from "./typography";
export * from "./useColors";
export * from "./useNavigationTheme";
