import { radius, size, space } from '@fourmost/theme';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { PROVIDERS } from '../../services/ai/providers';
import { savedLastRequest, type SentRequest } from '../../store/assistant/onDevice';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';

/** The user's own data first, though the instructions were sent ahead of it. */
function Request({
  request: { provider, model, sentAt, system, turns },
}: {
  request: SentRequest;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const texts = turns.map(({ text }) => text);
  const parts = [
    { title: t('assistant.sent.latest'), text: texts.at(-1)?.replaceAll('\n', '\n\n') },
    { title: t('assistant.sent.earlier'), text: texts.slice(0, -1).join('\n\n') },
    { title: t('assistant.sent.instructions'), text: system },
  ].filter(({ text }) => text);

  return (
    <>
      <Text variant="row" color="muted">
        {[PROVIDERS[provider].name, model, dates.moment(sentAt)].join(' · ')}
      </Text>
      {parts.map(({ title, text }) => (
        <Section key={title} title={title}>
          <Card tabIndex={0}>
            <Text selectable variant="caption">
              {text}
            </Text>
          </Card>
        </Section>
      ))}
    </>
  );
}

/** The assistant's promise, and a link to the whole text of the last request. */
export function WhatWasSent() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [opened, setOpened] = useState<{ request: SentRequest | null } | null>(null);
  const open = async () => setOpened({ request: await dispatch(savedLastRequest()).read() });

  return (
    <View style={styles.line}>
      <Text variant="caption" color="muted" centered>
        {t('assistant.promise')}
      </Text>
      <Touchable label={t('assistant.sent.title')} onPress={open} style={styles.link}>
        <Text variant="caption" color="muted" style={styles.underlined}>
          {t('assistant.sent.title')}
        </Text>
      </Touchable>
      {opened && (
        <Sheet title={t('assistant.sent.title')} onClose={() => setOpened(null)}>
          {opened.request ? (
            <Request request={opened.request} />
          ) : (
            <Text color="muted">{t('assistant.sent.nothing')}</Text>
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  link: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  underlined: { textDecorationLine: 'underline' },
});
