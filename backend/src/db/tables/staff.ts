export interface StaffTables {
  assessment: {
    id: string;
    accountId: string;
    createdBy: string | null;
    date: string;
    bodyWeightKg: number;
    notes: string;
    createdAt: number;
  };
}
