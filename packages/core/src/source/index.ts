import type { InboxItem } from '../inbox/items';
import type { MailProvider } from '../mailbox';

/**
 * The only pages that a link may open. Paths count too, because these hosts also have pages that
 * redirect to any address.
 */
const PROVIDER_PAGES: { provider: MailProvider; host: RegExp; path: RegExp }[] = [
  { provider: 'GOOGLE', host: /^mail\.google\.com$/, path: /^mail\/$/ },
  {
    provider: 'GOOGLE',
    host: /^(www|calendar)\.google\.com$/,
    path: /^calendar\/(event|r\/day[\d/]+)$/,
  },
  {
    provider: 'MICROSOFT',
    host: /^outlook\.((office365|office|live)\.com|cloud\.microsoft)$/,
    path: /^(owa\/?|mail\/|calendar\/view\/day[\d/]+|(mail\/deeplink\/read|calendar\/item)\/([\w=+-]|%2B|%2F|%3D)+)$/,
  },
];

function providerOf(url: string) {
  const [, host = '', path = ''] = /^https:\/\/([^/]+)\/([^?#]*)([?#][!-~]*)?$/.exec(url) ?? [];
  return PROVIDER_PAGES.find((page) => page.host.test(host) && page.path.test(path))?.provider;
}

/** The item's own page. An event read from the phone has none, and gets its day's. */
export function pageOf(item: InboxItem) {
  if (item.link && providerOf(item.link)) return item.link;
  const account = `authuser=${encodeURIComponent(item.accountEmail)}`;
  const day = item.kind === 'event' && item.firstDay.split('-').map(Number).join('/');
  if (item.provider === 'MICROSOFT') {
    return `https://outlook.office.com/${day ? `calendar/view/day/${day}` : 'mail/'}`;
  }
  return day
    ? `https://calendar.google.com/calendar/r/day/${day}?${account}`
    : `https://mail.google.com/mail/?${account}`;
}

/** Holds the link itself, so that it opens on a device where the account is not connected. */
export const sourceRefOf = (item: InboxItem) => `${item.kind}:${item.id}:${pageOf(item)}`;

/** A `sourceRef` can come from a link or an import. Null unless it leads to a provider's page. */
export function parseSource(sourceRef: string | null) {
  const [, kind, id = '', url = ''] = /^(mail|event):([\w-]+):(.+)$/.exec(sourceRef ?? '') ?? [];
  const provider = providerOf(url);
  return provider ? { kind: kind as InboxItem['kind'], id, url, provider } : null;
}
