// Its styles would otherwise enter the page at the first tap.
import './covered';
import { useNavigation } from '@react-navigation/native';
import { Activity, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { CrashGuard } from '../components/common/CrashGuard';
import { Markdown } from '../components/markdown/Markdown';
import { Upgrade } from '../components/pro/ProGate';
import { useGetState } from '../hooks/useStore';
import type { RootState } from '../store/rootReducer';
import { selectOpenTasks } from '../store/selectors/records';
import type { Route } from './route';
import { ROUTES } from './routes';
import { TABS } from './tabs';

/** By then the first screen has been drawn. */
const DELAY_MS = 200;

type Part = [component: Route['screen'] | undefined, props?: object];

/** The likeliest first. One without props is only loaded: the others have used what it is made of. */
function partsFor(state: RootState, navigation: object): Part[] {
  const opened = (params?: object) => ({ navigation, route: { params } });
  return [
    [ROUTES.NewTask?.screen, opened()],
    [Markdown, { children: 'Fourmost' }],
    [ROUTES.TaskDetail?.screen, opened({ id: selectOpenTasks(state)[0]?.id ?? '' })],
    [ROUTES.EditTask?.screen],
    [ROUTES.Search?.screen, opened({ q: 'e' })],
    [ROUTES.Quadrant?.screen, opened({ quadrant: 'LATER' })],
    [ROUTES.Due?.screen],
    [ROUTES.Review?.screen, opened()],
    [state.records.user?.isPro ? undefined : Upgrade],
    [TABS.Inbox.screen, opened()],
    [TABS.Projects.screen, opened()],
    [TABS.Crm.screen, opened()],
    [TABS.Settings.screen, opened()],
    [ROUTES.Insights?.screen, opened()],
    [ROUTES.Project?.screen],
    [ROUTES.Note?.screen],
    [ROUTES.Contact?.screen],
  ];
}

/** What is hidden has no effect to say so with. */
const untilDrawnOn = (stage: Node) =>
  new Promise<void>((resolve) => {
    const observer = new MutationObserver(() => {
      if (stage.hasChildNodes()) resolve(observer.disconnect());
    });
    observer.observe(stage, { childList: true });
  });

/**
 * A screen's first drawing can take twice as long as its next, so the everyday screens get theirs
 * ahead of the first tap. They are outside the page, run no effects and give way to any input.
 */
export function Rehearsal() {
  const navigation = useNavigation();
  const getState = useGetState();
  const [stage] = useState(() => document.createElement('div'));
  const [playing, play] = useState<ReactNode>();

  useEffect(() => {
    async function rehearse() {
      for (const [index, [component, props]] of partsFor(getState(), navigation).entries()) {
        await component?.preload?.();
        if (!props) continue;
        const Drawn = component as ComponentType;
        play(
          <Activity key={index} mode="hidden">
            <CrashGuard>
              <Drawn {...props} />
            </CrashGuard>
            {/* A part may draw nothing of its own. */}
            <i />
          </Activity>,
        );
        await untilDrawnOn(stage);
      }
    }
    // A screen that fails to load says so when it is opened.
    const end = () => play(null);
    const timer = setTimeout(() => rehearse().then(end, end), DELAY_MS);
    return () => clearTimeout(timer);
  }, [getState, navigation, stage]);

  return createPortal(playing, stage);
}
