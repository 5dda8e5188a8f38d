import type { Suggestion } from '@fourmost/core';
import { rejecting } from '@fourmost/core/assistant';
import type { Outcome } from '@fourmost/core/review';
import { radius, size, space } from '@fourmost/theme';
import Sparkles from '@lucide/icons/icons/sparkles';
import X from '@lucide/icons/icons/x';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { SuggestedChange, SuggestionFailure } from '../assistant/SuggestedChange';
import { useApprove } from '../assistant/useApprove';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { View } from '../common/View';
import type { Note } from './useReviewNotes';

interface ReviewNoteProps {
  note: Note;
  isHandled: boolean;
  onDone(outcome: Outcome): void;
}

function Decision({
  suggestion,
  onDone,
}: Pick<ReviewNoteProps, 'onDone'> & { suggestion: Suggestion }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const save = useSave();
  const approve = useApprove();
  const { action, payload } = suggestion;

  function accept() {
    const undo = approve(suggestion);
    if (undo && action !== 'CREATE') onDone({ action, undo });
  }

  return (
    <View style={styles.decision}>
      <Button
        variant="text"
        label={t('assistant.approve')}
        about={payload.title}
        onPress={accept}
      />
      <IconButton
        icon={X}
        color="muted"
        label={`${t('assistant.reject')}, ${payload.title}`}
        onPress={() => save(rejecting([suggestion]))}
      />
    </View>
  );
}

/** The assistant's word on one card, with the action that it suggests. */
export function ReviewNote({ note, isHandled, onDone }: ReviewNoteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const suggestion = useRecord('suggestion', note.suggestionId);
  // Above "Kept", a suggestion to archive would read as if it had been carried out.
  const isPassedOver = isHandled && suggestion?.state !== 'APPROVED';
  return (
    <View style={styles.reserved}>
      <View style={styles.note}>
        <Icon icon={Sparkles} size={16} color="primary" />
        <Text variant="caption" color={note.text ? 'text' : 'muted'} fills>
          {note.text ?? t('assistant.thinking')}
        </Text>
      </View>
      {suggestion && suggestion.state !== 'REJECTED' && !isPassedOver && (
        <>
          <View style={[styles.suggestion, suggestion.state !== 'FAILED' && styles.last]}>
            <View style={styles.change}>
              <SuggestedChange suggestion={suggestion} />
            </View>
            {!isHandled && <Decision suggestion={suggestion} onDone={onDone} />}
          </View>
          <SuggestionFailure suggestion={suggestion} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Room for a suggestion from the start, so that Approve never arrives under a moving thumb.
  reserved: { minHeight: 90 },
  note: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.sm,
    backgroundColor: colors.fill,
    borderRadius: radius.control,
  },
  suggestion: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    marginTop: space.xs,
  },
  last: { marginBottom: -space.sm },
  change: { flexShrink: 1, paddingVertical: space.xs },
  decision: { flexShrink: 1, flexDirection: 'row', marginLeft: 'auto', marginRight: -space.sm },
}));
