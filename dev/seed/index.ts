import type { Context } from '@fourmost/backend/src/config/context';
import { findCredentials } from '@fourmost/backend/src/models/user.model';
import { addAccount, applyIntents } from '../backend/accounts';
import { TEST_LOGINS, type LoginName } from '../logins';
import { activitySeed } from './activities';
import { contactSeed } from './contacts';
import { historySeed } from './history';
import { inboxSeed } from './inbox';
import { noteSeed } from './notes';
import { projectSeed } from './projects';
import type { Seed } from './seed';
import { taskSeed } from './tasks';

/** A seed comes after those whose items it links to. */
const SEEDS: Seed[] = [
  projectSeed,
  contactSeed,
  taskSeed,
  historySeed,
  noteSeed,
  activitySeed,
  inboxSeed,
];

export const sampleData: Seed = (login) => SEEDS.flatMap((seed) => seed(login));

/** Creates each test login that is missing. One that exists keeps what was done with it. */
export async function seedTestLogins(context: Context) {
  for (const name of Object.keys(TEST_LOGINS) as LoginName[]) {
    if (await findCredentials(context.db, TEST_LOGINS[name].email)) continue;
    const userId = await addAccount(context, { ...TEST_LOGINS[name], pro: name === 'pro' });
    if (name !== 'empty') await applyIntents(context, userId, sampleData(name));
  }
}
