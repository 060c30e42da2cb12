import { type PointsSummary, sumOfPoints } from "@gym-check/common";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useGetPointsQuery } from "../../../../api/pointsApi";
import { Notice, Toast } from "../../../../components";
import { haptics } from "../../../../device/haptics";
import { useDebounced } from "../../../../hooks/useDebounced";
import { useIsInFront } from "../../../../hooks/useIsInFront";
import { useAppDispatch, useAppSelector } from "../../../../store/hooks";
import { type Landed, landingSeen } from "../../../../store/landedSlice";
import { formatSigned } from "../../../../utils/format";
import { effectOf, momentsOf } from "../awardEffect";
import { explainLateAwards, toAward } from "../wording";

/** Long enough for the awards screen, if it is open, to show the result first. */
const SETTLE_MS = 700;
const SHOWN_MS = 10_000;

function tell({ awards, reasons }: Landed, summary?: PointsSummary): string {
  const gain = sumOfPoints(awards);
  if (gain === 0 && reasons.length === 0) return "";
  const paid = awards.map(toAward);
  return [
    gain > 0 ? `Synced: ${formatSigned(gain)} points.` : "Workout synced.",
    ...momentsOf(paid, summary && effectOf(paid, summary)),
    explainLateAwards(awards),
    ...reasons,
  ]
    .filter(Boolean)
    .join(" ");
}

/** Says, on whatever screen is open, that points which were waiting have landed. */
export function LandedToast(): ReactNode {
  const dispatch = useAppDispatch();
  const landed = useAppSelector((state) => state.landed);
  const hasAwards = landed.awards.length > 0;
  const { data: summary } = useGetPointsQuery(undefined, { skip: !hasAwards });
  const inFront = useIsInFront();
  const settled = useDebounced(landed, SETTLE_MS) === landed;
  const message = settled && inFront ? tell(landed, summary) : "";

  useEffect(() => {
    if (!message) return;
    if (hasAwards) haptics.success();
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(landingSeen(landed)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, hasAwards, landed, message]);

  if (!message) return null;
  return (
    <Toast>
      <Notice
        tone={hasAwards ? "success" : "info"}
        message={message}
        action={{ label: "OK", onPress: () => dispatch(landingSeen(landed)) }}
      />
    </Toast>
  );
}
