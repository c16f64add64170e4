import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Airport } from '../../airports/airport';
import {
  isIncompleteAirportCode,
  isValidAirportCode,
  MAXIMUM_CODE_LENGTH,
  normalizeAirportCode,
} from '../../airports/airportCode';
import { useAirports } from '../../hooks/useAirports';
import { useRuntime } from '../../hooks/useRuntime';

export type CodeEntryStatus = 'noSelection' | 'incomplete' | 'invalid' | 'notFound';

export interface CodeEntry {
  readonly isEditing: boolean;
  readonly text: string;
  /** While editing, the airport that the text would select. Otherwise the selected one. */
  readonly result: Airport | CodeEntryStatus;
  startEditing(): void;
  stopEditing(): void;
  changeText(text: string): void;
  appendCharacter(character: string): void;
  deleteCharacter(): void;
  submit(): void;
}

interface Draft {
  readonly text: string;
  readonly result: Airport | CodeEntryStatus;
}

/**
 * The selection changes only when a code is complete: at its fourth character, or on submit. A
 * three-character match is shown first, because it may be the start of another code.
 */
export function useCodeEntry(): CodeEntry {
  const { airports } = useRuntime();
  const selectedAirport = useAirports((state) => state.selectedAirport);
  const [draft, setDraft] = useState<Draft | null>(null);
  const draftCode = normalizeAirportCode(draft?.text ?? '');

  function stopEditing(): void {
    setDraft(null);
    // Blurs the field, so that the next tap focuses it again.
    Keyboard.dismiss();
  }

  function findAirport(code: string): Airport | null {
    const { table, ownship } = airports.stateStore.getState();
    const lastPosition = ownship?.position ?? airports.trackLine.points.at(-1);
    return table?.find(code, lastPosition) ?? null;
  }

  function submitText(text: string): void {
    const code = normalizeAirportCode(text);
    if (code === '') return stopEditing();
    if (!isValidAirportCode(code)) return setDraft({ text, result: 'invalid' });
    const airport = findAirport(code);
    airports.selectAirport(airport);
    if (airport === null) setDraft({ text, result: 'notFound' });
    else stopEditing();
  }

  function changeText(text: string): void {
    const code = normalizeAirportCode(text);
    if (isIncompleteAirportCode(code)) setDraft({ text, result: 'incomplete' });
    else if (!isValidAirportCode(code) || code.length === MAXIMUM_CODE_LENGTH) submitText(text);
    else setDraft({ text, result: findAirport(code) ?? 'incomplete' });
  }

  return {
    isEditing: draft !== null,
    text: draft?.text ?? selectedAirport?.ident ?? '',
    result: draft?.result ?? selectedAirport ?? 'noSelection',
    startEditing: () => changeText(draft?.text ?? ''),
    stopEditing,
    changeText,
    appendCharacter: (character) =>
      changeText(draftCode.length < MAXIMUM_CODE_LENGTH ? draftCode + character : character),
    deleteCharacter: () => changeText(draftCode.slice(0, -1)),
    submit: () => submitText(draft?.text ?? ''),
  };
}
