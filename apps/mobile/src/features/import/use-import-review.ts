import { useMemo, useState } from 'react';
import type { Layout } from '../../domain/import/columns/layout';
import { detectLayout } from '../../domain/import/columns/map-columns';
import { createPreview } from '../../domain/import/create-preview';
import { findDuplicates } from '../../domain/import/find-duplicates';
import type {
  ImportedHousehold,
  ImportPreview,
} from '../../domain/import/households/import-preview';
import type { GuestList } from '../../domain/import/read-guest-list';
import type { Sheet } from '../../domain/import/sheets/sheet';
import { useHouseholds } from '../session/session-context';

export interface PreviewItem {
  id: string;
  household: ImportedHousehold;
  isDuplicate: boolean;
}

export interface Review {
  guestList: GuestList;
  preview: ImportPreview;
  items: PreviewItem[];
  isSelected: (item: PreviewItem) => boolean;
  setIsSelected: (item: PreviewItem, isSelected: boolean) => void;
  setSheet: (sheet: Sheet) => void;
  setLayout: (layout: Layout) => void;
}

export function useImportReview(initialGuestList: GuestList): Review {
  // Read once, so that the rows do not turn into duplicates while the screen closes after adding.
  const [existingHouseholds] = useState(useHouseholds());
  const [guestList, setGuestList] = useState(initialGuestList);
  const [selectionOverrides, setSelectionOverrides] = useState(new Map<PreviewItem, boolean>());

  const preview = useMemo(() => createPreview(guestList.sheet, guestList.layout), [guestList]);
  const items = useMemo(() => {
    const duplicates = findDuplicates(preview.households, existingHouseholds);
    return preview.households.map((household, index) => ({
      id: String(index),
      household,
      isDuplicate: duplicates.has(household),
    }));
  }, [existingHouseholds, preview]);

  return {
    guestList,
    preview,
    items,
    isSelected: (item) => selectionOverrides.get(item) ?? !item.isDuplicate,
    setIsSelected: (item, isSelected) =>
      setSelectionOverrides((overrides) => new Map(overrides).set(item, isSelected)),
    setSheet: (sheet) => setGuestList({ ...guestList, sheet, layout: detectLayout(sheet) }),
    setLayout: (layout) => setGuestList({ ...guestList, layout }),
  };
}
