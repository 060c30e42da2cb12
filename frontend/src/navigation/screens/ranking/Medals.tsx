import { MEDALS_PER_MONTH } from "@gym-check/common";
import type { ReactNode } from "react";
import { useListMedalsQuery } from "../../../api/rankingApi";
import {
  EmptyState,
  Icon,
  ListRow,
  QueryState,
  Screen,
  Text,
} from "../../../components";
import { formatOrdinal } from "../../../utils/format";
import { formatMonth } from "../../../utils/formatDate";
import { useOpenTab } from "../../useOpenTab";

export function Medals(): ReactNode {
  const query = useListMedalsQuery();
  const openTab = useOpenTab();
  return (
    <Screen title="Medals">
      <QueryState query={query}>
        {({ medals }) =>
          medals.length === 0 ? (
            <EmptyState
              icon="medal-outline"
              title="No medals yet"
              message={`Finish a month in the top ${MEDALS_PER_MONTH} to earn one.`}
              action={{
                label: "See the ranking",
                onPress: () => openTab("Ranking"),
              }}
            />
          ) : (
            medals.map(({ month, rank }) => (
              <ListRow
                key={month}
                leading={<Icon name="medal" size={28} tone="gold" />}
                title={formatMonth(month, true)}
                trailing={<Text variant="metric">{formatOrdinal(rank)}</Text>}
              />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
