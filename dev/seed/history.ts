import { QUADRANTS, type Quadrant } from '@fourmost/core';
import type { ContactName } from './contacts';
import type { ProjectName } from './projects';
import { sampleTask } from './sampleTask';
import { daysAgo, type Seed } from './seed';

const WEEKS = 10;

type Finished = [title: string, project?: ProjectName, contact?: ContactName];

/** Newest first. */
const FINISHED: Record<Quadrant, Finished[]> = {
  DO_NOW: [
    ['Approve the product photos', 'Webshop'],
    ['Answer the tax office', 'Running the studio'],
    ['Restore the order emails', 'Webshop'],
    ['Confirm the workshop dates', 'Spring launch', 'Jonas Keller'],
    ['Renew the domain', 'Webshop'],
    ['Pay the printer’s invoice', 'Running the studio'],
    ['Send the first offer', 'Spring launch', 'Lena Berg'],
    ['Correct the shipping rates', 'Webshop'],
    ['Sign the framework agreement', 'Running the studio', 'Marta Ruiz'],
    ['Rehearse the board presentation'],
    ['Return the old keys', 'Office move'],
    ['Fix the broken discount code', 'Webshop'],
    ['Submit the grant report'],
    ['Sign the lease', 'Office move'],
  ],
  PLAN: [
    ['Set this year’s rates', 'Running the studio'],
    ['Outline the launch campaign', 'Spring launch'],
    ['Rewrite the returns policy', 'Webshop'],
    ['Go through the cash flow', 'Running the studio', 'Aino Virta'],
    ['Set up off-site backups'],
    ['Scope the spring project', 'Spring launch', 'Lena Berg'],
    ['Test the checkout with three users', 'Webshop'],
    ['Choose a payment provider', 'Webshop'],
    ['Update the contract template', 'Running the studio'],
    ['Map the customer journey', 'Webshop', 'Jonas Keller'],
    ['Draw the floor plan', 'Office move'],
  ],
  DELEGATE: [
    ['Post the sample boxes', 'Spring launch', 'Mikko Hämäläinen'],
    ['Translate the size guide', 'Webshop'],
    ['Reserve a meeting room'],
    ['Send the client gifts'],
    ['Order business cards', 'Office move'],
    ['Forward the post', 'Office move'],
    ['Book the movers', 'Office move', 'Mikko Hämäläinen'],
  ],
  LATER: [
    ['Try a new notebook system'],
    ['Clear the downloads folder'],
    ['Design studio T-shirts'],
    ['Sort the bookshelf'],
  ],
};

const USUAL_DAYS_OPEN: Record<Quadrant, number> = { DO_NOW: 1, PLAN: 7, DELEGATE: 2, LATER: 18 };

const oneOffs: Seed = (login) =>
  QUADRANTS.flatMap((quadrant, offset) =>
    FINISHED[quadrant].flatMap(([title, project, contact], index, all) => {
      // Denser towards today, as when a habit takes hold.
      const ago = 1 + offset + Math.round((index / all.length) ** 1.4 * WEEKS * 7);
      return sampleTask(login, quadrant, {
        title,
        project,
        contact,
        age: ago + USUAL_DAYS_OPEN[quadrant] + (index % 3),
        status: quadrant === 'LATER' && index % 2 === 0 ? 'ARCHIVED' : 'DONE',
        completedAt: daysAgo(ago),
        delegateTo: quadrant === 'DELEGATE' ? 'Mikko' : null,
      });
    }),
  );

const weekly: Seed = (login) =>
  Array.from({ length: WEEKS }, (_, week) =>
    sampleTask(login, 'PLAN', {
      title: 'Send the weekly client update',
      key: `weekly update ${week}`,
      age: week * 7 + 9,
      status: 'DONE',
      completedAt: daysAgo(week * 7 + 6),
    }),
  ).flat();

export const historySeed: Seed = (login) => [...oneOffs(login), ...weekly(login)];
