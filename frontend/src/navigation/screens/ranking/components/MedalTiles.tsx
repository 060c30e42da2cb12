import { MONTH_CLOSE_TIME } from "@gym-check/common";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  Icon,
  Notice,
  Row,
  SectionLabel,
  Surface,
  Text,
  useShareOfRow,
} from "../../../../components";
import { radii, spacing } from "../../../../theme";
import { formatOrdinal } from "../../../../utils/format";
import { formatMonth } from "../../../../utils/formatDate";
import type { Podium } from "../podium";

const LETTER_WIDTH = 9;
const WIDEST_WORD = 240;

/** Room for a name's longest word, which an equal share of the row could break in two. */
function widthFor(name: string): number {
  const letters = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  return Math.min(letters * LETTER_WIDTH, WIDEST_WORD) + 2 * spacing.xs;
}

export function MedalTiles(podium: Podium): ReactNode {
  const { medals, pending } = podium;
  const share = useShareOfRow();
  if (medals.length === 0 && !pending) return null;
  const month = formatMonth(podium.month);
  return (
    <>
      <SectionLabel label={`${month} medals`} />
      {pending ? (
        <Notice
          icon="hourglass-outline"
          message={`Medals are being counted. ${month} closes at ${MONTH_CLOSE_TIME} today.`}
        />
      ) : (
        <Row wrap style={styles.tiles}>
          {medals.map(({ rank, name }) => (
            <Surface
              key={rank}
              accessible
              role="group"
              aria-label={`${formatOrdinal(rank)} in ${month}: ${name}`}
              radius={radii.tile}
              style={[styles.tile, share, { minWidth: widthFor(name) }]}
            >
              <Icon name="medal" size={24} tone="gold" />
              <Text variant="micro">{formatOrdinal(rank)}</Text>
              <Text variant="listTitle" align="center" style={styles.name}>
                {name}
              </Text>
            </Surface>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: {
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  name: { alignSelf: "stretch" },
});
