/** The import recognises the app's own spreadsheet by these headers. Widths are in characters. */
export const SPREADSHEET_COLUMNS = {
  label: { header: 'Household', width: 30 },
  name: { header: 'Name', width: 30 },
  status: { header: 'Status', width: 15 },
  meal: { header: 'Meal', width: 24 },
  dietary: { header: 'Dietary note', width: 40 },
  note: { header: 'Note', width: 60 },
  plusOne: { header: 'Plus-one', width: 12 },
  maxParty: { header: 'Maximum party size', width: 23 },
  householdId: { header: 'Household ID', width: 40 },
} as const;

export const PLUS_ONE_MARKER = 'Yes';
