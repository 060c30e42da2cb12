import { type Medal, MEDALS_PER_MONTH } from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useListMedalsQuery } from "../../../api/rankingApi";
import {
  EmptyState,
  Icon,
  ListRow,
  QueryState,
  Screen,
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
            medals.map((medal) => <MedalRow key={medal.month} {...medal} />)
          )
        }
      </QueryState>
    </Screen>
  );
}

function MedalRow({ month, rank }: Medal): ReactNode {
  const navigation = useNavigation();
  const monthName = formatMonth(month, true);
  const place = `${formatOrdinal(rank)} place`;
  return (
    <ListRow
      leading={<Icon name="medal" size={28} tone="gold" />}
      title={monthName}
      detail={place}
      value="Post about it"
      onPress={() =>
        navigation.navigate("NewPost", {
          text: `${place} in the ranking for ${monthName}.`,
        })
      }
    />
  );
}
