/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  initialValue: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}
