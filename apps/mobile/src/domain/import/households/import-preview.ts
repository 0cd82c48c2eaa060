import type { EmptyHouseholdRule } from '../columns/layout';
import type { SkippedRow } from './skipped-row';

export interface ImportedHousehold {
  label: string;
  names: string[];
  maxParty: number;
  /** True if the list gives no number for "The Webers" or "and family": `maxParty` is a minimum. */
  isMaxPartyUncertain: boolean;
  /** The id in the app's own spreadsheet. Null for any other list. */
  householdId: string | null;
}

export interface ImportPreview {
  /** In order of first appearance. */
  households: ImportedHousehold[];
  skippedRows: SkippedRow[];
  /** The rule that was applied, or null if no row has an empty household cell. */
  emptyHouseholdRule: EmptyHouseholdRule | null;
}
