import { fullName } from "@gym-check/common";
import { useGetMemberQuery } from "../../../api/staffApi";

export function useMemberName(id: string): string | undefined {
  const { currentData } = useGetMemberQuery({ params: { id } });
  return currentData && fullName(currentData);
}
