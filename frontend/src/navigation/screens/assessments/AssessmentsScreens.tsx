import type { AssessmentPage } from "@gym-check/common";
import type { ComponentProps, ReactNode } from "react";
import {
  useListMemberAssessmentsInfiniteQuery,
  useListMyAssessmentsInfiniteQuery,
} from "../../../api/assessmentsApi";
import { EmptyState, PagedList, Screen } from "../../../components";
import { useUser } from "../../../hooks/useUser";
import type { ScreenProps } from "../../params";
import { useMemberName } from "../staff/useMemberName";
import { AssessmentCard } from "./AssessmentCard";
import { lacksConsent, NoConsentNotice } from "./consent";

export function MyAssessmentsScreen(): ReactNode {
  const query = useListMyAssessmentsInfiniteQuery();
  return (
    <Screen
      scroll={false}
      title="Assessments"
      subtitle={
        useUser().assessmentConsent
          ? "You share these with the gym team."
          : "Only you can see these. Staff can add one while you share them in your settings."
      }
    >
      <AssessmentList
        query={query}
        empty="No assessments yet. Ask your instructor for one."
      />
    </Screen>
  );
}

export function MemberAssessmentsScreen({
  route,
}: ScreenProps<"MemberAssessments">): ReactNode {
  const { memberId } = route.params;
  const query = useListMemberAssessmentsInfiniteQuery({
    params: { id: memberId },
  });
  return (
    <Screen
      scroll={false}
      eyebrow={useMemberName(memberId)}
      title="Assessments"
    >
      {lacksConsent(query.error) ? (
        <NoConsentNotice />
      ) : (
        <AssessmentList
          query={query}
          empty="No assessments yet. Add one from the member's page."
        />
      )}
    </Screen>
  );
}

interface ListProps {
  query: ComponentProps<typeof PagedList<AssessmentPage, unknown>>["query"];
  empty: string;
}

function AssessmentList({ query, empty }: ListProps): ReactNode {
  return (
    <PagedList
      query={query}
      itemsOf={(page) => page.assessments}
      keyOf={(assessment) => assessment.id}
      renderItem={(assessment) => <AssessmentCard assessment={assessment} />}
      empty={<EmptyState message={empty} />}
    />
  );
}
