import type { Area } from "../../area";
import { CopySheetScreen } from "./CopySheetScreen";
import { SheetEditorScreen } from "./SheetEditorScreen";

declare module "../../params" {
  interface StackParams {
    SheetEditor: { memberId: string; sheetId?: string };
    CopySheet: { memberId: string; sheetId: string };
  }
}

export const sheetsArea: Area = {
  screens: {
    SheetEditor: {
      component: SheetEditorScreen,
      title: "Sheet",
      path: "staff/members/:memberId/sheet",
      audience: "staff",
    },
    CopySheet: {
      component: CopySheetScreen,
      title: "Copy sheet",
      path: "staff/members/:memberId/copy-sheet/:sheetId",
      audience: "staff",
    },
  },
};
