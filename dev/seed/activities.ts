import { creating, updating, type Activity } from '@fourmost/core';
import { activityRef } from '@fourmost/core/crm';
import type { ContactName } from './contacts';
import { inDays, seedId, type Seed } from './seed';

type Sample = [ContactName, Activity['kind'], age: number, time: string, summary: string];

const ACTIVITIES: Sample[] = [
  ['Lena Berg', 'CALL', 2, '14:30', 'Wants two payment options'],
  ['Lena Berg', 'MEETING', 21, '10:00', 'Scoped the spring project'],
  ['Lena Berg', 'EMAIL', 29, '16:10', 'Sent the first offer'],
  ['Jonas Keller', 'MEETING', 11, '13:00', 'Agreed to be in the case study'],
  ['Jonas Keller', 'NOTE', 5, '09:20', 'Prefers calls before ten'],
  ['Marta Ruiz', 'EMAIL', 45, '11:45', 'Asked about renewing for two years'],
  ['Aino Virta', 'CALL', 4, '15:05', 'Invoice 1042 is still unpaid'],
];

/** Sample tasks, each with the activity that it came from. */
const FOLLOW_UPS = {
  'Prepare pricing workshop': 'Wants two payment options',
  'Write case study': 'Agreed to be in the case study',
};

export const activitySeed: Seed = (login) => {
  if (login === 'free') return [];
  return [
    ...ACTIVITIES.map(([contact, kind, age, time, summary]) =>
      creating('activity', seedId('activity', summary), {
        contactId: seedId('contact', contact),
        kind,
        summary,
        occurredAt: new Date(`${inDays(-age)}T${time}`).toISOString(),
      }),
    ),
    ...Object.entries(FOLLOW_UPS).map(([task, activity]) =>
      updating('task', seedId('task', task), {
        sourceRef: activityRef(seedId('activity', activity)),
      }),
    ),
  ];
};
