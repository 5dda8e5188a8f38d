import type { InboxItem, MailItem } from '@fourmost/core/inbox';
import type { TFunction } from 'i18next';

export const senderOf = (t: TFunction, mail: MailItem) =>
  mail.senderName || mail.senderAddress || t('inbox.noSender');

/** What the list calls an item, and so the title of its task. Never empty. */
export const nameOf = (t: TFunction, item: InboxItem) =>
  item.kind === 'mail'
    ? item.subject || t('inbox.noSubject', { sender: senderOf(t, item) })
    : item.title || t('inbox.noTitle');
