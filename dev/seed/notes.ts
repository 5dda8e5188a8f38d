import { creating } from '@fourmost/core';
import type { ProjectName } from './projects';
import { daysAgo, seedId, type Seed } from './seed';

const LAUNCH_PLAN = `We go live in the **first week of April**, with Norrsken as the first customer.

## Before the launch
- [x] Agree on the scope
- [x] Book the venue
- [ ] Settle the prices
- [ ] Send the invitations

## Prices
| Package | Price |
| --- | --- |
| Fixed | 12 500 € |
| Retainer | 2 400 € a month |

> Lena: “Keep it simple enough to explain in a lift.”

The [guest list](https://norrsken.example/guests) is with her.`;

const INTERVIEWS = `1. What did you try before us?
2. What nearly stopped you from buying?
3. What would you miss most?

Ask *why* twice, and let them finish.`;

const CHECKOUT = `One order in five stops at the address form.

- Postcodes such as \`114 55\` are refused
- The delivery cost shows too late
- Mikko Hämäläinen has the payment logs`;

const NOTES: [title: string, project: ProjectName | null, text: string][] = [
  ['Launch plan', 'Spring launch', LAUNCH_PLAN],
  ['Interview questions', 'Spring launch', INTERVIEWS],
  ['Checkout findings', 'Webshop', CHECKOUT],
  [
    'Month-end routine',
    'Running the studio',
    '1. Send the invoices\n2. Scan the receipts\n3. File the VAT return',
  ],
  ['Talk ideas', null, '- Why a short list gets finished\n- Pricing without timesheets'],
];

export const noteSeed: Seed = () =>
  NOTES.map(([title, project, text], index) =>
    creating('note', seedId('note', title), {
      body: `# ${title}\n\n${text}`,
      projectId: project && seedId('project', project),
      createdAt: daysAgo(2 + index * 5),
    }),
  );
