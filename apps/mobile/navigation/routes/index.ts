import type { Route } from '../route';
import { accountRoutes } from './account.routes';
import { aboutRoutes } from './about.routes';
import { assistantRoutes } from './assistant.routes';
import { crmRoutes } from './crm.routes';
import { dailyRoutes } from './daily.routes';
import { inboxRoutes } from './inbox.routes';
import { phoneRoutes } from './phone.routes';
import { proRoutes } from './pro.routes';
import { projectRoutes } from './project.routes';
import { reviewRoutes } from './review.routes';
import { syncRoutes } from './sync.routes';
import { taskRoutes } from './task.routes';
import { transferRoutes } from './transfer.routes';

export const ROUTES: Record<string, Route> = {
  ...accountRoutes,
  ...aboutRoutes,
  ...assistantRoutes,
  ...crmRoutes,
  ...dailyRoutes,
  ...inboxRoutes,
  ...phoneRoutes,
  ...proRoutes,
  ...projectRoutes,
  ...reviewRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...transferRoutes,
};

export function isOpenTo(name: string, isSignedIn: boolean) {
  const audience = ROUTES[name]?.audience;
  return audience === 'everyone' || isSignedIn === (audience !== 'signedOut');
}
