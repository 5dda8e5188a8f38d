import assert from 'node:assert';
import { sameValue, type Intent } from '@fourmost/core';
import type { FailedSave } from '@fourmost/sync';
import type { Auditor, Delivery, Snapshot } from '../Auditor';
import { textIn, type Person } from '../Person';
import { recordIn } from './everyCommit';

const FINAL_CODES = ['QUADRANT_FULL', 'TASK_NOT_OPEN', 'NOT_FOUND'];

const intentsOf = (failures: readonly FailedSave[]) =>
  failures.flatMap(({ intents, dependents }) => [...intents, ...dependents]);

const isSame = (a: Intent, b: Intent) =>
  a.id === b.id && a.op === b.op && sameValue(a.fields, b.fields);

export function deviceEqualsServer({ name, device }: Person, { user, rows }: Snapshot) {
  assert.equal(device.status.unsent, 0, `${name} still has edits to send.`);
  assert(sameValue(device.user, user), `${name} differs from the server on the user.`);
  for (const id of new Set([...rows.keys(), ...device.screen.keys()])) {
    const isEqual = sameValue(device.get(id) ?? null, rows.get(id)?.record ?? null);
    assert(isEqual, `${name} differs from the server on ${id}.`);
  }
}

export function everySaveIsAnswered(person: Person, { everDelivered }: Auditor) {
  for (const { intents, updatedAt, time } of person.stored) {
    // A retry of what was handed back after a restore keeps the record's own time.
    const sent = everDelivered.filter((edit) =>
      edit.seen === null ? edit.version >= time : edit.updatedAt === updatedAt,
    );
    for (const intent of intents) {
      assert(
        sent.some((edit) => isSame(edit, intent)),
        `${person.name} lost an edit of ${intent.id}.`,
      );
    }
  }
}

export function everyRefusalIsShown(person: Person, { everDelivered, deliveries }: Auditor) {
  const failures = [...person.device.status.failures, ...person.decided];
  const shown = intentsOf(failures);
  const own = [...deliveries.values()].filter(({ deviceId }) => person.deviceIds.has(deviceId));
  const parentOf = (id: string) => {
    const { fields } = everDelivered.find((edit) => edit.id === id && edit.op === 'create') ?? {};
    return fields?.taskId ?? fields?.contactId ?? fields?.conflictOf;
  };
  const isOvertaken = (refused: Delivery, later: Delivery[]) => {
    const unit = refused.actionId
      ? own.filter(({ actionId }) => actionId === refused.actionId)
      : [refused];
    const ids = unit.flatMap(({ id }) => [id, parentOf(id)]);
    return later.some(
      ({ id, op, error }) => !error && (op === 'delete' ? ids.includes(id) : id === refused.id),
    );
  };
  for (const edit of own) {
    if (!edit.error || person.unstored.has(edit.updatedAt)) continue;
    if (shown.some((intent) => isSame(intent, edit))) continue;
    const later = everDelivered
      .slice(everDelivered.indexOf(edit))
      .filter(({ deviceId }) => deviceId === edit.deviceId);
    assert(
      isOvertaken(edit, later),
      `${person.name} was not told that ${edit.editId} was refused.`,
    );
  }
  for (const { error } of failures) {
    assert(FINAL_CODES.includes(error.code), `An edit failed on a passing fault: ${error.code}.`);
  }
}

export function textSurvives(people: Person[], { snapshot, lastDead }: Auditor) {
  const kept = new Set(people.flatMap((person) => [...person.givenUp]));
  for (const { id } of snapshot.rows.values()) {
    const record = recordIn(snapshot, id);
    if (record) kept.add(`${record.conflictOf ?? id} ${textIn(record)}`);
  }
  for (const { id, fields } of people.flatMap(({ device }) => intentsOf(device.status.failures))) {
    kept.add(`${fields.conflictOf ?? id} ${textIn(fields)}`);
  }
  for (const { intents, time } of people.flatMap((person) => person.stored)) {
    for (const { id, fields } of intents) {
      const text = textIn(fields);
      const isTyped = people.some((person) => person.typed.has(`${id} ${text}`));
      if (!isTyped || (lastDead.get(id) ?? 0) >= time) continue;
      assert(kept.has(`${id} ${text}`), `"${text}" of ${id} was lost.`);
    }
  }
}

export function accountsStayApart(mine: Auditor, theirs: Auditor) {
  const foreign = new Set(theirs.everDelivered.map(({ id }) => id));
  for (const { id, record } of mine.snapshot.rows.values()) {
    const isOurs = !foreign.has(id) && (!record || record.userId === mine.account.user.id);
    assert(isOurs, `${id} reached another account.`);
  }
}
