import { QUADRANTS, addDays, mondayOf, type Quadrant } from '@fourmost/core';
import { repeatEvery } from '@fourmost/core/tasks';
import { sampleTask, type SampleTask } from './sampleTask';
import { daysAgo, inDays, type Seed } from './seed';

const OFFER_NOTES = `Lena wants **two payment options**:

1. A fixed price, paid in three parts
2. A monthly retainer for six months

Keep the discovery workshop in both.`;

const ROADMAP_NOTES = `## Themes
- A faster checkout
- Two new retainer clients
- *One* day a week without meetings`;

const IDEAS = [
  'Podcast idea',
  'Compare standing desks',
  'Learn Spanish verbs',
  'Try a four-day week for a month',
  'Write a welcome guide for new clients',
  'Tidy the shared drive',
  'Read up on accessibility law',
  'Sketch a referral programme',
  'Get new headshots',
  'Propose a talk for the design meetup',
  'Make a proposal template',
  'Look into pension options',
  'Scan last year’s receipts',
  'Find a mentor for pricing',
  'Start a quarterly newsletter',
  'Review software subscriptions',
  'Plan a client breakfast',
  'Test gift cards in the webshop',
  'Replace the office plants',
  'Collect testimonials',
  'Take a facilitation course',
  'Sell the old monitor',
  'Visit the print shop in Turku',
];

const nextMonday = () => addDays(mondayOf(inDays(0)), 7);

const openTasks = (): Record<Quadrant, SampleTask[]> => ({
  DO_NOW: [
    {
      title: 'Send the revised offer',
      age: 16,
      dueDate: inDays(-1),
      notes: OFFER_NOTES,
      project: 'Spring launch',
      contact: 'Lena Berg',
    },
    {
      title: 'File VAT return',
      age: 3,
      dueDate: inDays(0),
      repeat: repeatEvery('month', { monthDay: new Date().getDate() }),
      project: 'Running the studio',
    },
    {
      title: 'Fix checkout error',
      age: 10,
      notes: 'Card payments fail when the postcode has a space in it, as in `114 55`.',
      project: 'Webshop',
      steps: { 'Reproduce it': true, 'Accept spaces in postcodes': true, 'Release the fix': false },
    },
    { title: 'Call supplier', age: 12, project: 'Webshop' },
  ],
  PLAN: [
    { title: 'Draft Q1 roadmap', age: 5, dueDate: nextMonday(), notes: ROADMAP_NOTES },
    {
      title: 'Prepare pricing workshop',
      age: 4,
      dueDate: inDays(8),
      project: 'Spring launch',
      contact: 'Lena Berg',
      steps: {
        'Agree on the agenda': true,
        'Gather competitor prices': false,
        'Print the worksheets': false,
      },
    },
    { title: 'Renew insurance', age: 2, project: 'Running the studio' },
    { title: 'Write case study', age: 9, project: 'Webshop', contact: 'Jonas Keller' },
    { title: 'Negotiate the contract renewal', age: 14, contact: 'Marta Ruiz' },
    { title: 'Book a health check', age: 21 },
    {
      title: 'Interview five customers',
      age: 30,
      lastReviewedAt: daysAgo(2),
      project: 'Spring launch',
    },
  ],
  DELEGATE: [
    { title: 'Book Berlin flights', age: 1, delegateTo: 'Mikko', contact: 'Jonas Keller' },
    {
      title: 'Chase invoice 1042',
      age: 4,
      delegateTo: 'Accountant',
      project: 'Running the studio',
      contact: 'Aino Virta',
    },
    { title: 'Order name badges', age: 6, project: 'Spring launch' },
  ],
  LATER: [
    { title: 'Update portfolio', age: 6, waitingFor: 'PLAN' },
    ...IDEAS.map((title, index) => ({
      title,
      age: 1 + index * 3,
      repeat:
        title === 'Tidy the shared drive'
          ? repeatEvery('week', { interval: 4, from: 'completion' })
          : null,
    })),
  ],
});

export const taskSeed: Seed = (login) => {
  const tasks = openTasks();
  return QUADRANTS.flatMap((quadrant) =>
    tasks[quadrant].flatMap((task) => sampleTask(login, quadrant, task)),
  );
};
