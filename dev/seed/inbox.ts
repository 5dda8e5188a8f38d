import { updating } from '@fourmost/core';
import { mergeMail } from '@fourmost/core/inbox';
import { sourceRefOf } from '@fourmost/core/source';
import { SAMPLE_ACCOUNTS } from '../../test/fakes/mailProvider/sampleAccounts';
import { OFFER_MAIL_ID } from '../../test/fakes/mailProvider/samples';
import { daysAgo, seedId, type Seed } from './seed';

/** One task was made from the sample mailbox's newest mail. */
export const inboxSeed: Seed = (login) => {
  if (login === 'free') return [];
  const header = {
    subject: '',
    senderName: '',
    senderAddress: '',
    receivedAt: daysAgo(0),
    link: null,
  };
  const mail = [{ id: OFFER_MAIL_ID, isUnread: true, header }];
  return mergeMail([{ provider: 'GOOGLE', accountEmail: SAMPLE_ACCOUNTS.GOOGLE, mail }]).map(
    (item) =>
      updating('task', seedId('task', 'Send the revised offer'), { sourceRef: sourceRefOf(item) }),
  );
};
