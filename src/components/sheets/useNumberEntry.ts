import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSettings } from '../../hooks/useRuntime';
import type { Settings } from '../../stores/settingsStore';
import type { StepDirection } from '../../utils/stepValue';
import type { NumberFieldBuilder } from './numberFields';

const MAXIMUM_KEYPAD_LENGTH = 7;

/** The typed text of each field of a number sheet. A field without text keeps its stored value. */
export function useNumberEntry(builders: readonly NumberFieldBuilder[], initialIndex: number) {
  const { t } = useTranslation();
  const { settingsStore, services } = useRuntime();
  const settings = useSettings((allSettings) => allSettings);
  const fields = builders.map((buildField) => buildField(settings, t));
  const [drafts, setDrafts] = useState(() => builders.map(() => ''));
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [invalidIndex, setInvalidIndex] = useState<number | null>(null);

  function setDraft(fieldIndex: number, text: string): void {
    setDrafts(drafts.map((draft, index) => (index === fieldIndex ? text : draft)));
    setInvalidIndex(null);
  }

  function parseDraft(fieldIndex: number): Partial<Settings> | null {
    const text = drafts[fieldIndex];
    return text.trim() === '' ? {} : fields[fieldIndex].parseText(text);
  }

  function rejectDraft(fieldIndex: number): void {
    setActiveIndex(fieldIndex);
    setInvalidIndex(fieldIndex);
    services.haptics.playEffect('warning');
  }

  /** The first key after a refusal replaces the refused text. */
  function appendCharacter(character: string): void {
    const previousText = activeIndex === invalidIndex ? '' : drafts[activeIndex];
    const text = (previousText + character).slice(0, MAXIMUM_KEYPAD_LENGTH);
    setDraft(activeIndex, text);
    if (text.length === fields[activeIndex].digitCount) setActiveIndex(activeIndex + 1);
  }

  /** In an empty field it continues with the text of the previous one. */
  function deleteCharacter(): void {
    const isContinuing = drafts[activeIndex] === '' && Boolean(drafts[activeIndex - 1]);
    const fieldIndex = isContinuing ? activeIndex - 1 : activeIndex;
    setActiveIndex(fieldIndex);
    setDraft(fieldIndex, drafts[fieldIndex].slice(0, -1));
  }

  /** Steps from the typed value if there is one, and stores the result at once. */
  function stepActiveField(direction: StepDirection): void {
    const changes = parseDraft(activeIndex);
    if (changes === null) return rejectDraft(activeIndex);
    const field = builders[activeIndex]({ ...settings, ...changes }, t);
    settingsStore.setState({ ...changes, ...field.applyStep(direction) });
    setDraft(activeIndex, '');
  }

  /** Stores every typed value and returns true, or stores none and marks the first invalid one. */
  function commitDrafts(): boolean {
    const changes = fields.map((_, fieldIndex) => parseDraft(fieldIndex));
    if (changes.includes(null)) {
      rejectDraft(changes.indexOf(null));
      return false;
    }
    settingsStore.setState(Object.assign({}, ...changes));
    services.haptics.playEffect('success');
    return true;
  }

  return {
    fields,
    drafts,
    activeIndex,
    invalidIndex,
    hasDraft: drafts.some((draft) => draft.trim() !== ''),
    setActiveIndex,
    setDraft,
    appendCharacter,
    deleteCharacter,
    stepActiveField,
    commitDrafts,
  };
}
