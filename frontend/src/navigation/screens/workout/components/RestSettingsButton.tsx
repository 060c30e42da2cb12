import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { RoundButton } from "../../../../components";

export function RestSettingsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="notifications-outline"
      label="Rest settings"
      onPress={() => navigation.navigate("RestSettings")}
    />
  );
}
