import { createContext, useContext, useEffect, useState } from 'react';
import type { FocusEvent, TextInputProps } from 'react-native';

type SheetFieldHost = {
  reportFocus: (event: FocusEvent) => void;
  /** Returns the function that unregisters the edit. */
  registerEdit: () => () => void;
};

export const SheetFieldContext = createContext<SheetFieldHost | null>(null);

/**
 * Tells the enclosing sheet, if there is one, that `value` differs from its initial text.
 * Returns the focus handler with which the sheet keeps the field above the keyboard.
 */
export function useSheetField({ value, returnKeyType }: TextInputProps) {
  const { registerEdit, reportFocus } = useContext(SheetFieldContext) ?? {};
  const [initialValue] = useState(value);
  // A search term is not unsaved data.
  const isEdited = value !== initialValue && returnKeyType !== 'search';

  useEffect(() => (isEdited ? registerEdit?.() : undefined), [isEdited, registerEdit]);
  return reportFocus;
}
