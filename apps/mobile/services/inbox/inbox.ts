import type {
  AuthorizeRequest,
  CalendarEvent,
  ExchangeRequest,
  TimeSpan,
} from '@fourmost/core/mailbox';
import type { Api } from '../api/api';
import { reserveConsentWindow } from './consentWindow';
import { deviceCalendar } from './deviceCalendar';
import { createRelay, type Relay } from './relay';

export type ConsentRequest = Pick<AuthorizeRequest, 'provider' | 'loginHint'>;

/** Where the provider's consent page shows, and how its answer comes back. */
export interface ConsentWindow extends Pick<AuthorizeRequest, 'returnTo'> {
  windowName?: string;
  /**
   * A provider's opener policy can cut the window off, so that it looks closed while it is in use.
   * This waits for the address that it comes back with. Null if the user returns without one.
   */
  lateAnswer?(): Promise<string | null>;
  bringForward?(): void;
  close?(): void;
}

/** `blocked` can be changed only in the phone's settings. */
export type CalendarAccess = 'granted' | 'askable' | 'blocked';

export interface DeviceCalendar {
  access(): Promise<CalendarAccess>;
  askAccess(): Promise<CalendarAccess>;
  /** Null unless the account is on this phone and its calendars may be read. */
  eventsOf(accountEmail: string, span: TimeSpan): Promise<CalendarEvent[] | null>;
}

export interface Inbox {
  relay: Relay;
  /** Call it straight from the tap: a browser opens no window later. */
  askConsent(request: ConsentRequest): Promise<ExchangeRequest | 'windowBlocked' | 'alreadyAsking'>;
  /** A browser has none. */
  deviceCalendar: DeviceCalendar | null;
}

export function createInbox(api: Api): Inbox {
  const relay = createRelay(api);
  let asking: ConsentWindow | null = null;
  return {
    relay,
    deviceCalendar,
    async askConsent(request) {
      asking?.bringForward?.();
      if (asking) return 'alreadyAsking';
      const consentWindow = (asking = reserveConsentWindow());
      if (!consentWindow) return 'windowBlocked';
      try {
        return await (await import('./consent')).promptForConsent(relay, request, consentWindow);
      } finally {
        asking = null;
        consentWindow.close?.();
      }
    },
  };
}
