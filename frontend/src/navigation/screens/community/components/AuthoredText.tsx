import type { Authored } from "@gym-check/common";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar, Notice, Row, Stack, Text } from "../../../../components";
import { serverNowMs } from "../../../../store/clockSlice";
import { useAppStore } from "../../../../store/hooks";
import { spacing } from "../../../../theme";
import { joinFacts } from "../../../../utils/format";
import { formatAge } from "../../../../utils/formatDate";
import { MenuButton } from "./MenuButton";
import type { Subject } from "./subject";

interface AuthoredTextProps {
  kind: "post" | "comment";
  item: Authored;
  onMenu: (subject: Subject) => void;
}

/** Who wrote what and when: a whole comment, or the top of a post. */
export function AuthoredText({
  kind,
  item,
  onMenu,
}: AuthoredTextProps): ReactElement {
  const { id, authorName: name, mine, byStaff } = item;
  const nowMs = serverNowMs(useAppStore().getState());
  return (
    <Stack gap={spacing.xs}>
      <Row>
        <Avatar name={name} size={36} />
        <View style={styles.author}>
          <Text variant="listTitle">{name}</Text>
          <Text variant="caption" tone="secondary">
            {joinFacts(
              mine && "You",
              byStaff && "Gym team",
              formatAge(item.at, nowMs),
            )}
          </Text>
        </View>
        <MenuButton
          subject={{ kind, id, name, mine, byStaff }}
          onMenu={onMenu}
        />
      </Row>
      <Text>{item.text}</Text>
      {item.hidden && (
        <Notice
          tone="info"
          message={`Hidden after reports. Other members do not see this ${kind}.`}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1 },
});
