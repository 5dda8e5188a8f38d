import type { Transporter } from 'nodemailer';
import type { ResumeSession } from '../models/session.model';
import type { Verifiers } from '../services/billing/verifier';
import type { LiveUpdates } from '../sockets/sync.socket';
import type { InTurn } from '../utils/limitConcurrency';
import type { Database } from './database';
import type { Logger } from './logger';
import type { MailboxOptions } from './mailbox.config';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface ServerOptions extends MailboxOptions {
  settings: Settings;
  logger: Logger;
  /** The folder of the exported web app. Without it only the API is served. */
  webRoot?: string;
  /** Origins other than the server's own whose pages may call the API. */
  appOrigins?: (string | RegExp)[];
  /** The clock that dates edits and versions. */
  now?: () => number;
  /** Who is asked about each store's purchases. Without one, that store's grant nothing. */
  verifiers?: Verifiers;
}

/** What routes and services work with. */
export interface Context extends ServerOptions {
  db: Database;
  mailer: Transporter;
  live: LiveUpdates;
  resumeSession: ResumeSession;
  /** For work that can wait for an account's lock or fill memory: one account must not stall all. */
  inAccountTurn: InTurn;
  now: () => number;
}
