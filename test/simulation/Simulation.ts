import assert from 'node:assert';
import { DAY_MS, Refusal } from '@fourmost/core';
import { TestDevice, VirtualTime, settle } from '../fakes/device';
import { Auditor } from './Auditor';
import type { Backend } from './backends';
import { Dice } from './Dice';
import { GESTURES, THEMES, perform } from './gestures';
import * as healed from './invariants/afterHealing';
import { Network } from './Network';
import { Person } from './Person';

const STEPS = 300;
const CLOCK_ERRORS = [0, 3_600_000, -7 * DAY_MS, 7 * DAY_MS];

type Trace = (...parts: unknown[]) => void;

/** Three devices on one account and a fourth on another, each running the real engine. */
class Simulation {
  private readonly time = new VirtualTime();
  private readonly dice: Dice;
  private readonly network: Network;
  private readonly auditors: Auditor[] = [];
  private readonly people: Person[] = [];
  private restore: (() => Promise<void>) | null = null;

  private readonly events = {
    gesture: [130, (person) => this.gesture(person)],
    deliver: [85, () => this.network.deliver()],
    delayAnswer: [14, () => this.network.deliver(true)],
    hint: [24, ({ device }) => void device.engine.syncNow()],
    loseMessage: [8, () => this.network.fail()],
    strayRequest: [7, () => this.network.stray()],
    failRequest: [
      5,
      () =>
        this.network.fail(
          new Refusal(this.dice.pick(['UNAUTHENTICATED', 'RATE_LIMITED', 'INTERNAL'])),
        ),
    ],
    useOtherToken: [1, () => this.network.misaddress(this.auditors)],
    switchNetwork: [8, ({ device }) => (device.isOnline = this.dice.chance(0.75))],
    killAtAWrite: [7, ({ device }) => (device.storage.writesUntilKill = this.dice.below(8))],
    restart: [2, (person) => person.restart(this.dice.below(20))],
    stallStorage: [2, ({ device }) => device.storage.stall()],
    fillStorage: [1, ({ device }) => (device.storage.isFull = true)],
    backUpOrRestore: [5, () => this.seed % 3 === 0 && this.backUpOrRestore()],
  } satisfies Record<string, [number, (person: Person) => unknown]>;

  constructor(
    private readonly seed: number,
    private readonly trace: Trace,
  ) {
    this.dice = new Dice(seed);
    this.network = new Network(this.dice, trace);
  }

  async run(backend: Backend) {
    for (const names of ['ABC', 'D']) {
      const auditor = new Auditor(await backend(this.time.now), this.time.now);
      this.auditors.push(auditor);
      for (const name of names) await this.addPerson(name, auditor);
    }
    for (let step = 0; step < STEPS; step++) await this.step();
    await this.heal();
    await this.checkHealed();
    for (const { device } of this.people) await device.engine.stop();
    return this.auditors[0].everDelivered;
  }

  private async addPerson(name: string, auditor: Auditor) {
    const clockErrorMs = this.dice.pick(CLOCK_ERRORS);
    const device: TestDevice = new TestDevice({
      user: auditor.account.user,
      clock: this.time.clock(clockErrorMs),
      newId: this.dice.id,
      transport: (request) => this.network.send(person, request),
    });
    const person = new Person(name, device, auditor, clockErrorMs, this.time.now);
    this.people.push(person);
    await person.restart();
  }

  private async step() {
    const { dice } = this;
    await this.time.pass(1 + dice.below(dice.chance(0.02) ? 600_000 : 1000));
    const person = dice.chance(0.1) ? this.people[3] : this.people[dice.below(3)];
    if (dice.chance(0.2)) await this.mend(person);
    const event = dice.choose(this.events);
    this.trace(person.name, event);
    await this.events[event][1](person);
    await this.look();
  }

  private async gesture(person: Person) {
    const { dice } = this;
    do {
      const name = dice.chance(0.6)
        ? dice.pick(THEMES[this.seed % THEMES.length])
        : dice.choose(GESTURES);
      this.trace(person.name, name);
      perform(name, person, dice);
      await this.time.pass(1);
    } while (dice.chance(0.3));
  }

  private async backUpOrRestore() {
    const { restore } = this;
    this.trace(restore ? 'The backup is restored' : 'A backup is taken');
    if (restore) this.network.dropRequests();
    await restore?.();
    this.restore = restore ? null : await this.auditors[0].backUp();
  }

  /** Storage works again, and someone who was signed out signs in. */
  private async mend(person: Person) {
    const { storage, status } = person.device;
    storage.isFull = false;
    storage.resume();
    if (status.link === 'unauthenticated') await person.restart();
  }

  private async look() {
    await settle();
    for (const person of this.people) await person.lookAtDevice();
  }

  /** Nobody asks for a sync here: the engines' own timers must bring it about. */
  private async heal() {
    for (const person of this.people) {
      person.device.isOnline = true;
      person.device.storage.writesUntilKill = Infinity;
      await this.mend(person);
    }
    for (let round = 0; round < 3; round++) {
      await this.time.pass(60_000);
      for (let count = 0; await this.look(), !this.network.isQuiet; count++) {
        assert(count < 1000, 'The devices never fell quiet.');
        await this.network.deliver();
      }
    }
  }

  private async checkHealed() {
    for (const auditor of this.auditors) {
      const snapshot = await auditor.readAll();
      const people = this.people.filter((person) => person.auditor === auditor);
      for (const person of people) {
        person.device.isOnline = false;
        // As the app shows it now, and again from storage alone.
        for (const restarts of [false, true]) {
          if (restarts) await person.restart();
          await person.device.engine.loadHistory();
          healed.deviceEqualsServer(person, snapshot);
        }
        healed.everySaveIsAnswered(person, auditor);
        healed.everyRefusalIsShown(person, auditor);
      }
      healed.textSurvives(people, auditor);
      healed.accountsStayApart(
        auditor,
        this.auditors.find((other) => other !== auditor)!,
      );
    }
  }
}

/** Resolves to the edits that the first account's server received. Rejects with the seed. */
export const simulate = (seed: number, backend: Backend, trace: Trace = () => {}) =>
  new Simulation(seed, trace).run(backend).catch((cause) => {
    throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
  });
