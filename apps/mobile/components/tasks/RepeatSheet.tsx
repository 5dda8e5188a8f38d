import { repeatRule, type RepeatRule } from '@fourmost/core';
import { repeatEvery } from '@fourmost/core/tasks';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { Card, RowCard } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { OptionRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';
import { SwitchRow } from '../common/SwitchRow';
import { isOnWorkdays, useRepeatText, WORKDAYS } from './useRepeatText';
import { WeekdayPicker } from './WeekdayPicker';

interface RepeatSheetProps {
  value: RepeatRule | null;
  /** Called when the sheet closes, whichever way, with the rule as it then stands. */
  onClose(rule: RepeatRule | null): void;
}

export function RepeatSheet({ value, onClose }: RepeatSheetProps) {
  const { t } = useTranslation();
  const { intervalText } = useRepeatText();
  const [rule, setRule] = useState(value);
  const kind = rule && isOnWorkdays(rule) ? 'workdays' : rule?.unit;

  const start = (unit: RepeatRule['unit'], weekdays: number[] = []) =>
    setRule(
      repeatEvery(unit, {
        weekdays,
        ...(rule && { from: rule.from, waitInLater: rule.waitInLater }),
      }),
    );
  const change = (changes: Partial<RepeatRule>) => setRule(rule && { ...rule, ...changes });

  return (
    <Sheet title={t('tasks.fields.repeat')} onClose={() => onClose(rule)}>
      <ChipRow>
        <Chip label={t('daily.repeat.never')} selected={!rule} onPress={() => setRule(null)} />
        <Chip
          label={t('daily.repeat.workdays')}
          selected={kind === 'workdays'}
          onPress={() => start('week', WORKDAYS)}
        />
        {repeatRule.shape.unit.options.map((unit) => (
          <Chip
            key={unit}
            label={t(`daily.repeat.every.${unit}`, { count: 1 })}
            selected={kind === unit}
            onPress={() => start(unit)}
          />
        ))}
      </ChipRow>
      {rule && (
        <>
          <Card>
            <Stepper
              min={1}
              max={999}
              value={rule.interval}
              text={intervalText(rule)}
              lessLabel={t('daily.repeat.oftener')}
              moreLabel={t('daily.repeat.rarer')}
              onChange={(interval) => change({ interval })}
            />
            {rule.unit === 'week' && (
              <WeekdayPicker
                weekdays={rule.weekdays}
                onChange={(weekdays) => change({ weekdays })}
              />
            )}
          </Card>
          <RowCard>
            {repeatRule.shape.from.options.map((from) => (
              <OptionRow
                key={from}
                title={t(`daily.repeat.from.${from}`)}
                selected={rule.from === from}
                onPress={() => change({ from })}
              />
            ))}
            <SwitchRow
              title={t('daily.repeat.wait')}
              subtitle={t('daily.repeat.waitHint')}
              isOn={rule.waitInLater}
              onChange={(waitInLater) => change({ waitInLater })}
            />
          </RowCard>
        </>
      )}
      <Button label={t('common.done')} onPress={() => onClose(rule)} />
    </Sheet>
  );
}
