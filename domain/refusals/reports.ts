export const REPORT_REFUSALS = {
  export_too_large: 'These dates have more than {maxRowCount} check-ins. Export a shorter range.',
} as const;
