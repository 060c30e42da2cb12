import {
  addMonths,
  MONTH_CLOSE_TIME,
  type RankingPage,
} from "@gym-check/common";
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

interface Props {
  page: RankingPage;
  /** Those of the month before the page's. */
  medals: { rank: number; name: string }[];
}

export function MedalTiles({ page, medals }: Props): ReactNode {
  const share = useShareOfRow();
  if (medals.length === 0 && !page.medalsPending) return null;
  const month = formatMonth(addMonths(page.month, -1));
  return (
    <>
      <SectionLabel label={`${month} medals`} />
      {page.medalsPending ? (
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
              style={[styles.tile, share]}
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
