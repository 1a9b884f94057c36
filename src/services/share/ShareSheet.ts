export const MIME_TYPES = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  json: 'application/json',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

export interface ShareSheet {
  /**
   * `paths` come from createExportPath. Resolves false when the user dismisses the sheet.
   * True means that a target was chosen, not that the files were delivered.
   */
  shareFiles(paths: readonly string[], mimeType: string): Promise<boolean>;
}
