import type { NoteDraft } from '@fourmost/core/drafts';
import type { TextInputProps } from 'react-native';
import { useDraftState } from './useNoteDraft';

/** The props with which an input shows the draft's text. */
export function useInputText(draft: NoteDraft): TextInputProps {
  return { value: useDraftState(draft, 'text') };
}
