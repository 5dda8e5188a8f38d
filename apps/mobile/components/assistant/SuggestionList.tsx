import type { Save, Suggestion } from '@fourmost/core';
import CheckCheck from '@lucide/icons/icons/check-check';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { SuggestionCard } from './SuggestionCard';
import { useApprove } from './useApprove';

export function SuggestionList({ suggestions }: { suggestions: readonly Suggestion[] }) {
  const { t } = useTranslation();
  const approve = useApprove();
  const [undos, setUndos] = useState<Record<string, Save>>({});
  const proposed = suggestions.filter(({ state }) => state === 'PROPOSED');

  function approveOne(suggestion: Suggestion) {
    const undo = approve(suggestion);
    if (undo) setUndos((earlier) => ({ ...earlier, [suggestion.id]: undo }));
  }

  return (
    <>
      {suggestions.map((suggestion) => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          undo={undos[suggestion.id]}
          onApprove={() => approveOne(suggestion)}
        />
      ))}
      {proposed.length > 1 && (
        <Button
          variant="text"
          icon={CheckCheck}
          label={t('assistant.approveAll')}
          onPress={() => proposed.forEach(approveOne)}
        />
      )}
    </>
  );
}
