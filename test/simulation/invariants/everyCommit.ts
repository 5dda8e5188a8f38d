import assert from 'node:assert';
import type { Commit, Snapshot } from '../Auditor';

// These checks spell the rules out again on purpose: one that called the code under test would
// agree with its mistakes.

const LINKS = ['projectId', 'contactId', 'taskId', 'conflictOf'];

export const recordIn = ({ user, rows }: Snapshot, id: string): any =>
  id === user.id ? user : rows.get(id)?.record;

const recordsIn = ({ rows }: Snapshot): any[] =>
  [...rows.values()].flatMap((row) => row.record ?? []);

function editsApplyOnce({ fresh, changed }: Commit) {
  if (fresh.every(({ error }) => error)) {
    assert.deepEqual(changed, [], 'A repeated or refused edit changed the account.');
  }
}

function createsLeaveARow({ fresh, after }: Commit) {
  for (const { op, id, error, actionId } of fresh) {
    if (op === 'create' && !error && !actionId)
      assert(after.rows.has(id), `${id} was not created.`);
  }
}

function actionsApplyWhole({ fresh, before, after }: Commit) {
  for (const actionId of new Set(fresh.flatMap((edit) => edit.actionId ?? []))) {
    const action = fresh.filter((edit) => edit.actionId === actionId);
    const [first, ...rest] = action;
    assert(
      rest.every(({ error }) => error?.code === first.error?.code),
      'Half an action was refused.',
    );
    // What another edit of the same request did to these rows cannot be told from the action's work.
    const others = fresh.filter((edit) => edit.actionId !== actionId);
    if (others.some((other) => action.some(({ id }) => id === other.id))) continue;

    const field = first.entity === 'task' ? 'status' : 'state';
    const hasApplied = recordIn(before, first.id)?.[field] !== recordIn(after, first.id)?.[field];
    for (const { op, id } of rest.filter(({ op }) => op !== 'update')) {
      const shouldLive = hasApplied ? op === 'create' : Boolean(recordIn(before, id));
      assert.equal(Boolean(recordIn(after, id)), shouldLive, `Half of action ${actionId} applied.`);
    }
  }
}

function noTaskEntersAFullQuadrant({ before, after, fresh }: Commit) {
  const doNow = Math.max(
    before.user.doNowLimit,
    ...fresh.map(({ fields }) => Number(fields.doNowLimit ?? 0)),
  );
  const [earlier, later] = [before, after].map(recordsIn);
  for (const [name, limit] of Object.entries({ DO_NOW: doNow, PLAN: 10, DELEGATE: 15 })) {
    const count = (records: any[]) =>
      records.filter(({ quadrant, status }) => quadrant === name && status === 'OPEN').length;
    assert(count(later) <= Math.max(limit, count(earlier)), `${name} went over its limit.`);
  }
}

function deletesHold({ before, after, changed, fresh }: Commit) {
  const isCreated = (id: string, from = 0) =>
    fresh.slice(from).some((edit) => edit.op === 'create' && edit.id === id);
  for (const { id, record } of changed) {
    const isRevived = record && before.rows.get(id)?.record === null;
    assert(
      !isRevived || isCreated(id) || recordIn(after, id).conflictOf,
      `Deleted ${id} came back.`,
    );
  }
  fresh.forEach(({ op, id, actionId, seen }, index) => {
    const record = recordIn(after, id);
    if (op !== 'delete' || actionId || seen === null || record?.conflictOf) return;
    assert(!record || isCreated(id, index), `${id} outlived its delete.`);
  });
  for (const record of recordsIn(after)) {
    for (const link of LINKS) {
      assert(
        !record[link] || recordIn(after, record[link]),
        `${record.id} links to a deleted row.`,
      );
    }
  }
}

export function checkCommit(commit: Commit) {
  editsApplyOnce(commit);
  createsLeaveARow(commit);
  actionsApplyWhole(commit);
  noTaskEntersAFullQuadrant(commit);
  deletesHold(commit);
}
