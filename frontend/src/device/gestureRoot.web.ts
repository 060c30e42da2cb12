// In a browser the library's root is only a view, and importing it adds 190 kB to the first load.
export { View as GestureRoot } from "react-native";
