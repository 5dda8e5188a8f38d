import type { Phrase } from '@fourmost/core/capture';
import { fonts, space, tint } from '@fourmost/theme';
import Calendar from '@lucide/icons/icons/calendar';
import Folder from '@lucide/icons/icons/folder';
import Repeat from '@lucide/icons/icons/repeat';
import X from '@lucide/icons/icons/x';
import { Fragment, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useRecord } from '../../hooks/useRecords';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Span } from '../common/BareText';
import { Chip, ChipRow } from '../common/Chip';
import { TextField, type TextFieldProps } from '../common/TextField';
import { View } from '../common/View';
import { useRepeatText } from './useRepeatText';

const ICONS = { date: Calendar, repeat: Repeat, project: Folder };

function PhraseChip({ phrase, onPress }: { phrase: Phrase; onPress(): void }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { repeatText } = useRepeatText();
  const project = useRecord('project', phrase.kind === 'project' ? phrase.fields.projectId : null);
  const label =
    phrase.kind === 'date'
      ? dates.full(phrase.fields.dueDate)
      : phrase.kind === 'repeat'
        ? repeatText(phrase.fields.repeat)
        : project?.name;
  return (
    label && (
      <Chip
        icon={ICONS[phrase.kind]}
        trailingIcon={X}
        label={label}
        about={t('tasks.keepAsWords')}
        onPress={onPress}
      />
    )
  );
}

interface TitleFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  phrases: Phrase[];
  onDismiss(kind: Phrase['kind']): void;
}

/** The title, with the phrases that set other fields marked, and a chip to dismiss each. */
export function TitleField({ phrases, onDismiss, ...field }: TitleFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!field.error) return;
    // Save may be a screen away. The wait lets Enter, which blurs the field, finish first.
    const timer = setTimeout(() => input.current?.focus());
    return () => clearTimeout(timer);
  }, [field.error]);

  const inOrder = [...phrases].sort((a, b) => a.start - b.start);
  const marked = (
    <>
      {inOrder.map(({ kind, start, end }, index) => (
        <Fragment key={kind}>
          {field.value.slice(inOrder[index - 1]?.end, start)}
          <Span style={styles.mark}>{field.value.slice(start, end)}</Span>
        </Fragment>
      ))}
      {field.value.slice(inOrder.at(-1)?.end)}
    </>
  );

  return (
    <View>
      <TextField
        {...field}
        ref={input}
        label={t('tasks.fields.title')}
        labelInside
        placeholder={t('tasks.titlePrompt')}
        marked={marked}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        style={styles.title}
      />
      {phrases.length > 0 && (
        <View style={styles.chips}>
          <ChipRow>
            {inOrder.map((phrase) => (
              <PhraseChip
                key={phrase.kind}
                phrase={phrase}
                onPress={() => onDismiss(phrase.kind)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { minHeight: 56, paddingVertical: space.lg, fontFamily: fonts.medium, fontSize: 17 },
  mark: { borderRadius: space.xs, backgroundColor: tint(colors.primary, 0.2) },
  chips: { marginTop: space.xs, marginBottom: -space.sm },
}));
