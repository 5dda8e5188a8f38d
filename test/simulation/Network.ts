import { Refusal, type SyncReply, type SyncRequest } from '@fourmost/core';
import type { Auditor } from './Auditor';
import type { Dice } from './Dice';
import type { Person } from './Person';

interface Message {
  from: Person;
  request: SyncRequest;
  /** Set once the server has answered, while the answer is on its way back. */
  answer?: SyncReply | Refusal;
  settle(answer: SyncReply | Error): void;
}

const EXPECTED_REFUSALS = ['CURSOR_UNKNOWN', 'UNAUTHENTICATED'];
const TIMEOUT = new Error('Timeout');

/** Messages wait here until the run moves them, in any order, or does them harm. */
export class Network {
  private messages: Message[] = [];

  constructor(
    private readonly dice: Dice,
    private readonly trace: (...parts: unknown[]) => void,
  ) {}

  get isQuiet() {
    return this.messages.length === 0;
  }

  send(from: Person, request: SyncRequest) {
    from.deviceIds.add(request.deviceId);
    return new Promise<SyncReply>((resolve, reject) => {
      const settle: Message['settle'] = (answer) =>
        answer instanceof Error ? reject(answer) : resolve(answer);
      this.messages.push({ from, request, settle });
    });
  }

  /** Takes a message to the server, and unless it `stopsThere`, its answer back. */
  async deliver(stopsThere = false) {
    const message = this.take();
    if (!message) return;
    message.answer ??= await this.ask(message.from.auditor, message);
    if (stopsThere) this.messages.push(message);
    else message.settle(message.answer);
  }

  /** The device gets `error`. The server may have had the request all the same. */
  async fail(error: Error = TIMEOUT) {
    const message = this.take();
    if (message && !message.answer && this.dice.chance(0.5))
      await this.ask(message.from.auditor, message);
    message?.settle(error);
  }

  /** A request goes on travelling with nobody waiting for it: as a copy, or after a timeout. */
  stray() {
    const message = this.take();
    if (!message) return;
    if (!message.answer) this.messages.push({ ...message, settle: () => {} });
    if (this.dice.chance(0.5)) this.messages.push(message);
    else message.settle(TIMEOUT);
  }

  /** A request goes out with the token of whoever signed in next. */
  async misaddress(auditors: Auditor[]) {
    const message = this.take();
    if (!message) return;
    const other = auditors.find((auditor) => auditor !== message.from.auditor)!;
    message.settle(await this.ask(other, message));
  }

  /** The server goes down. Answers that had left it still arrive. */
  dropRequests() {
    for (const message of this.messages) if (!message.answer) message.settle(TIMEOUT);
    this.messages = this.messages.filter(({ answer }) => answer);
  }

  private take(): Message | undefined {
    return this.messages.splice(this.dice.below(this.messages.length || 1), 1)[0];
  }

  private async ask(auditor: Auditor, { from, request }: Message) {
    this.trace(from.name, 'sends', request);
    const answer = await auditor.sync(request, from.clockErrorMs).catch((thrown) => {
      if (thrown instanceof Refusal && EXPECTED_REFUSALS.includes(thrown.error.code)) return thrown;
      throw thrown;
    });
    this.trace('The server answers', answer);
    return answer;
  }
}
