export interface SelectionSheetProps {
  /** At least one. */
  ids: readonly string[];
  onClose(): void;
}
