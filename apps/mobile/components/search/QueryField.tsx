import { memo, startTransition, useState } from 'react';
import { SearchField } from '../common/SearchField';

interface QueryFieldProps {
  label: string;
  autoFocus?: boolean;
  /** Called in a transition, so that drawing what it finds never holds up a key. */
  onQuery(query: string): void;
}

export const QueryField = memo(function QueryField({ onQuery, ...field }: QueryFieldProps) {
  const [text, setText] = useState('');
  function change(typed: string) {
    setText(typed);
    startTransition(() => onQuery(typed.trim()));
  }
  return <SearchField {...field} value={text} onChangeText={change} />;
});
