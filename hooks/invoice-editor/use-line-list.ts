import { useCallback, useEffect, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { TextFieldName } from '@/lib/invoice-editor/draft-input';
import { listLineErrors } from '@/lib/invoice-editor/draft-validation';
import { BLANK_LINE } from '@/lib/invoice-editor/draft-values';
import type { DraftForm } from './use-draft-form';

const NO_LINE = -1;

export interface LineListState {
  lineKeys: string[];
  /** Only this line has its fields mounted, which keeps a long invoice light. */
  openIndex: number;
  openLine(index: number): void;
  addLine(): void;
  removeLine(index: number): void;
  /** Focuses any text field of the draft, after opening its line if it is in one. */
  focusField(name: TextFieldName): void;
}

export function useLineList({ control, getValues, setFocus }: DraftForm): LineListState {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [openIndex, setOpenIndex] = useState(() => {
    const { lines, currency } = getValues();
    return lines.findIndex((line) => listLineErrors(line, currency).length > 0);
  });
  const [focusRequest, setFocusRequest] = useState<{ name: TextFieldName } | null>(null);

  useEffect(() => {
    if (focusRequest) setFocus(focusRequest.name);
  }, [focusRequest, setFocus]);

  const removeLine = useCallback(
    (index: number) => {
      setOpenIndex(NO_LINE);
      remove(index);
    },
    [remove],
  );

  function focusField(name: TextFieldName): void {
    const [group, index] = name.split('.');
    if (group === 'lines') setOpenIndex(Number(index));
    setFocusRequest({ name });
  }

  function addLine(): void {
    append(BLANK_LINE, { shouldFocus: false });
    focusField(`lines.${fields.length}.description`);
  }

  const lineKeys = fields.map(({ id }) => id);
  return { lineKeys, openIndex, openLine: setOpenIndex, addLine, removeLine, focusField };
}
