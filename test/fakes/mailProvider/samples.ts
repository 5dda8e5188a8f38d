import { addDays, dayOf } from '@fourmost/core';
import type { MailProvider } from '@fourmost/core/mailbox';

export interface FakeMail {
  id: string;
  subject?: string;
  from?: readonly [name: string, address: string];
  receivedAt: Date;
  isUnread?: boolean;
  /** Gmail lists it and then no longer finds it. */
  isGone?: boolean;
}

export interface FakeEvent {
  title?: string;
  /** A day for an all-day event, whose end is exclusive. Otherwise an instant. */
  start: string;
  end: string;
  isCancelled?: boolean;
  eventType?: string;
}

export const isAllDay = ({ start }: FakeEvent) => !start.includes('T');

const LENA = ['Lena Berg', 'Lena.Berg@norrsken.example'] as const;
const JONAS = ['Jonas Keller', 'jonas@keller-sohn.example'] as const;
const MARTA = ['Marta Ruiz', 'marta@almendra.example'] as const;
const AINO = ['Aino Virta', 'aino@virtatilit.example'] as const;
const MIKKO = ['Mikko Hämäläinen', 'mikko@hamalainen.example'] as const;
const PRINTER = ['Turku Print Shop', 'orders@turkuprint.example'] as const;

export const OFFER_MAIL_ID = '19b7a1c04e5d2f01';

const inDays = (count: number) => addDays(dayOf(Date.now()), count);

const mail = (id: string, subject: string, from: FakeMail['from'], hoursAgo: number): FakeMail => ({
  id,
  subject,
  from,
  receivedAt: new Date(Date.now() - hoursAgo * 3_600_000),
  isUnread: hoursAgo < 4,
});

function meeting(title: string, days: number, time: string, minutes: number): FakeEvent {
  const start = new Date(`${inDays(days)}T${time}`);
  const end = new Date(start.getTime() + minutes * 60_000);
  return { title, start: start.toISOString(), end: end.toISOString() };
}

export const SAMPLES: Record<MailProvider, () => { mails: FakeMail[]; events: FakeEvent[] }> = {
  GOOGLE: () => ({
    mails: [
      mail(OFFER_MAIL_ID, 'Re: Revised offer', LENA, 0.6),
      mail('19b7a1c04e5d2f02', 'Workshop dates', JONAS, 1.2),
      mail('19b7a1c04e5d2f03', 'Contract renewal', MARTA, 24),
      mail('19b7a1c04e5d2f04', 'Invoice 1042', AINO, 27),
      mail('19b7a1c04e5d2f05', 'Venue options', JONAS, 50),
      mail('19b7a1c04e5d2f06', 'Your name badge proofs are ready to approve', PRINTER, 75),
    ],
    events: [
      meeting('Bookkeeping with Aino', -2, '13:00', 45),
      meeting('Webshop check-in', 0, '10:00', 30),
      meeting('Call with Marta', 0, '16:00', 45),
      meeting('Pricing workshop', 1, '09:00', 150),
      { title: 'Design fair', start: inDays(4), end: inDays(6) },
    ],
  }),
  MICROSOFT: () => ({
    mails: [
      mail('AAkALgAAAAAAHYQDEapmEc2byACqAC-EWg0A01==', 'Checkout test results', MIKKO, 3),
      mail('AAkALgAAAAAAHYQDEapmEc2byACqAC-EWg0A02==', 'Spring project kickoff', LENA, 53),
    ],
    events: [
      meeting('Offer walkthrough', 0, '14:30', 60),
      meeting('Pricing workshop', 1, '09:00', 150),
      meeting('Roadmap review', 5, '11:00', 60),
    ],
  }),
};
