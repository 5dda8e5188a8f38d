import { DATE_ORDERS, type DateOrder, type DateQuestion } from '@fourmost/core/import';
import CalendarSearch from '@lucide/icons/icons/calendar-search';
import { useDates } from '../../hooks/useDates';
import { useTranslation } from '../../hooks/useTranslation';
import { OptionRow } from '../common/ListRow';
import { SettingsCard } from '../common/SettingsCard';

interface DateOrderQuestionProps {
  question: DateQuestion;
  answer: DateOrder | undefined;
  onAnswer(order: DateOrder): void;
}

export function DateOrderQuestion({ question, answer, onAnswer }: DateOrderQuestionProps) {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <SettingsCard
      icon={CalendarSearch}
      color={answer ? 'primary' : 'warning'}
      title={t('transfer.dates.question', { text: question.text })}
    >
      {DATE_ORDERS.map((order) => (
        <OptionRow
          key={order}
          title={dates.date(question[order])}
          subtitle={t(`transfer.dates.${order}`)}
          selected={order === answer}
          onPress={() => onAnswer(order)}
        />
      ))}
    </SettingsCard>
  );
}
