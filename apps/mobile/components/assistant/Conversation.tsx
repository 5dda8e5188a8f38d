import type { Suggestion } from '@fourmost/core';
import { radius, space } from '@fourmost/theme';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { ChatEntry } from '../../store/assistant/onDevice';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { AssistantSays } from './AssistantSays';
import { ReportAnswer } from './ReportAnswer';
import { SuggestionList } from './SuggestionList';
import { useSuggestions } from './useSuggestions';

const PAGE = 8;

function Question({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <Text selectable color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

function Exchange({ entry: { question, reply, suggestionIds } }: { entry: ChatEntry }) {
  const suggestions = useSuggestions(suggestionIds);
  return (
    <>
      <Question text={question} />
      {!!reply && <AssistantSays text={reply} />}
      <SuggestionList suggestions={suggestions} />
      <ReportAnswer reply={reply} suggestions={suggestions} />
    </>
  );
}

interface ConversationProps {
  entries: readonly ChatEntry[];
  /** Undecided suggestions from anywhere. Those that no exchange shows get a section. */
  waiting: readonly Suggestion[];
  pending: string | null;
  /** Shown last, and scrolled to. */
  failure: ReactNode;
  /** Rests on the composer, but scrolls, so that a small screen goes to the conversation. */
  foot: ReactNode;
  children: ReactNode;
}

export function Conversation({
  entries,
  waiting,
  pending,
  failure,
  foot,
  children,
}: ConversationProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef<string>(null);
  const [shownCount, setShownCount] = useState(PAGE);
  const shown = entries.slice(-shownCount);
  const inSight = new Set(shown.flatMap((entry) => entry.suggestionIds));
  const others = waiting.filter(({ id }) => !inSight.has(id));

  const blocks = [
    ...shown.map((entry) => ({ key: entry.id, content: <Exchange entry={entry} /> })),
    {
      key: 'others',
      content: others.length > 0 && (
        <Section title={t('assistant.chat.waiting')}>
          <SuggestionList suggestions={others} />
        </Section>
      ),
    },
    {
      key: 'pending',
      content: pending && (
        <>
          <Question text={pending} />
          <AssistantSays isBusy text={t('assistant.thinking')} />
        </>
      ),
    },
    { key: 'failure', content: failure },
  ].filter(({ content }) => content);
  const newest = blocks.findLast(({ key }) => key !== 'others')?.key;

  /** To its start, and only once, so that a long answer is read from the top and stays put. */
  function reveal(key: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
    if (key !== newest || key === scrolledTo.current) return;
    scroller.current?.scrollTo({ y: layout.y - space.lg, animated: scrolledTo.current !== null });
    if (key === entries.at(-1)?.id) scrolledTo.current = key;
  }

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={t('assistant.chat.conversation')}
      aria-live="polite"
      tabIndex={0}
      // In a browser every scroll, our own too, would take the focus from the field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {entries.length > shown.length && (
        <Button
          variant="text"
          label={t('assistant.chat.earlier')}
          onPress={() => setShownCount(shownCount + PAGE)}
        />
      )}
      {children}
      {blocks.map(({ key, content }) => (
        <View key={key} onLayout={(event) => reveal(key, event)} style={styles.block}>
          {content}
        </View>
      ))}
      <View style={styles.foot}>{foot}</View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingBottom: 0 },
  foot: { marginTop: 'auto' },
  block: { gap: space.md, paddingBottom: space.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: space.md + 2,
    paddingVertical: space.md,
    backgroundColor: colors.primary,
    borderRadius: radius.dialog,
    borderBottomRightRadius: space.xs,
  },
}));
