import { es } from 'date-fns/locale/es';
import type { Language } from '../language';
import about from './about.json';
import assistant from './assistant.json';
import auth from './auth.json';
import common from './common.json';
import crm from './crm.json';
import daily from './daily.json';
import inbox from './inbox.json';
import insights from './insights.json';
import matrix from './matrix.json';
import onboarding from './onboarding.json';
import pro from './pro.json';
import projects from './projects.json';
import reminders from './reminders.json';
import review from './review.json';
import search from './search.json';
import settings from './settings.json';
import sync from './sync.json';
import tasks from './tasks.json';
import transfer from './transfer.json';
import voice from './voice.json';
import widgets from './widgets.json';

export default {
  dates: es,
  strings: {
    about,
    assistant,
    auth,
    common,
    crm,
    daily,
    inbox,
    insights,
    matrix,
    onboarding,
    pro,
    projects,
    reminders,
    review,
    search,
    settings,
    sync,
    tasks,
    transfer,
    voice,
    widgets,
  },
} satisfies Language;
