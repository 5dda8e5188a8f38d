import { RowCard } from '@fourmost/mobile/components/common/Card';
import { ListRow } from '@fourmost/mobile/components/common/ListRow';
import { Sheet } from '@fourmost/mobile/components/common/Sheet';
import { Text } from '@fourmost/mobile/components/common/Text';
import { useSyncExternalStore } from 'react';
import { sandboxPrompt } from './sandboxPrompt';

/** Opens where the store's own sheet would. */
export function SandboxSheet() {
  const question = useSyncExternalStore(sandboxPrompt.subscribe, sandboxPrompt.current);
  if (!question) return null;
  return (
    <Sheet title="Sandbox store" onClose={question.dismiss}>
      <Text color="muted">{question.message}</Text>
      <RowCard>
        {question.choices.map(({ title, subtitle, choose }) => (
          <ListRow key={title} title={title} subtitle={subtitle} onPress={choose} />
        ))}
      </RowCard>
    </Sheet>
  );
}
