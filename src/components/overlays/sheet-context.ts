import { createContext } from 'react';

interface SheetController {
  overlayId: string;
  title: string;
  /** Closes the sheet, or asks first if it has unsaved changes. */
  requestClose: () => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
  setContentHeight: (height: number) => void;
}

/** `null` outside a sheet. */
export const SheetContext = createContext<SheetController | null>(null);
