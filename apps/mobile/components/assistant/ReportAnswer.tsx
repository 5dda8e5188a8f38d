import { fitTitle, type Suggestion } from '@fourmost/core';
import { space } from '@fourmost/theme';
import Flag from '@lucide/icons/icons/flag';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../common/IconButton';
import { View } from '../common/View';

/** Some mail apps open no link that is much longer. */
const QUOTED_MAX = 800;

interface ReportAnswerProps {
  reply: string;
  suggestions: readonly Suggestion[];
}

/** Drafts a mail that quotes the answer. Draws nothing in a build that has no support address. */
export function ReportAnswer({ reply, suggestions }: ReportAnswerProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const address = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
  if (!address) return null;

  function draft() {
    const said = [
      reply,
      ...suggestions.map(({ payload }) => `${payload.title}: ${payload.reason}`),
    ];
    const quoted = fitTitle(said.join(' '), QUOTED_MAX).title;
    const subject = encodeURIComponent(t('assistant.report.subject'));
    const body = encodeURIComponent(`> ${quoted}\r\n\r\n${t('assistant.report.prompt')}\r\n`);
    openLink(`mailto:${address}?subject=${subject}&body=${body}`);
  }

  return (
    <View style={styles.end}>
      <IconButton icon={Flag} color="muted" label={t('assistant.report.action')} onPress={draft} />
    </View>
  );
}

const styles = StyleSheet.create({ end: { alignSelf: 'flex-end', marginVertical: -space.md } });
