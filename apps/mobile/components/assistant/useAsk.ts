import { perQuadrant } from '@fourmost/core';
import type { Inquiry } from '@fourmost/core/assistant';
import { useCallback } from 'react';
import { useLocale } from '../../hooks/useLanguage';
import { useUser } from '../../hooks/useRecords';
import { useGetState } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { ask } from '../../store/assistant/requests';
import { selectOpenTasks } from '../../store/selectors/records';

type Question = Pick<Inquiry, 'origin' | 'message' | 'history'> & Partial<Pick<Inquiry, 'tasks'>>;

/** Makes a question into a call for `useAiCall`, about all open tasks unless it names some. */
export function useAsk() {
  const { t } = useTranslation();
  const getState = useGetState();
  const locale = useLocale();
  const { doNowLimit } = useUser();

  return useCallback(
    (question: Question) => (signal: AbortSignal) => {
      const state = getState();
      const quadrants = perQuadrant((quadrant) => ({
        name: t(`common.quadrants.${quadrant}`),
        open: state.records.open[quadrant].length,
      }));
      const situation = { today: state.device.today, locale, doNowLimit, quadrants };
      return ask({ tasks: selectOpenTasks(state), ...situation, ...question }, signal);
    },
    [doNowLimit, getState, locale, t],
  );
}
