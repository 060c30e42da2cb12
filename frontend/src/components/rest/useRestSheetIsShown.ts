import { useAppSelector } from "../../store/hooks";
import { selectRest } from "../../store/rest/restSlice";
import { selectRestStatus } from "../../store/rest/restStatusSlice";

export function useRestSheetIsShown(): boolean {
  return useAppSelector(
    (state) =>
      selectRestStatus(state).sheetIsOpen && selectRest(state) !== null,
  );
}
