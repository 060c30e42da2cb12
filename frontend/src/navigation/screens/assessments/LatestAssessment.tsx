import type { MemberDetail } from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useListMemberAssessmentsInfiniteQuery } from "../../../api/assessmentsApi";
import {
  Button,
  EmptyState,
  QueryState,
  SectionLabel,
} from "../../../components";
import { AssessmentCard } from "./AssessmentCard";
import { lacksConsent, NoConsentNotice } from "./consent";

export function LatestAssessment({
  member,
}: {
  member: MemberDetail;
}): ReactNode {
  const { navigate } = useNavigation();
  const memberId = member.id;
  const query = useListMemberAssessmentsInfiniteQuery(
    { params: { id: memberId } },
    { skip: !member.assessmentConsent },
  );
  const isShared = member.assessmentConsent && !lacksConsent(query.error);
  const latest = query.currentData?.pages[0]?.assessments[0];
  const seeAll = {
    label: "See all",
    onPress: () => navigate("MemberAssessments", { memberId }),
  };
  return (
    <>
      <SectionLabel
        label="Assessments"
        action={isShared && latest ? seeAll : undefined}
      />
      {isShared ? (
        <QueryState query={query}>
          {() =>
            latest ? (
              <AssessmentCard assessment={latest} />
            ) : (
              <EmptyState message="No assessments yet. Add the first one." />
            )
          }
        </QueryState>
      ) : (
        <NoConsentNotice />
      )}
      <Button
        variant="add"
        label="Add assessment"
        disabled={!isShared}
        onPress={() => navigate("NewAssessment", { memberId })}
      />
    </>
  );
}
