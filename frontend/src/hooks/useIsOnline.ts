import { selectIsOnline } from "../store/connectionSlice";
import { useAppSelector } from "../store/hooks";

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
