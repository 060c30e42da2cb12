export interface PickerProps {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time, or empty. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
  min?: string;
  max?: string;
}
