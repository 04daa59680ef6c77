import assert from 'node:assert/strict';
import { test } from 'node:test';
import { coverageOf, namesAmong } from '../../domain/files/coverage.js';
import { safeFileName } from '../../domain/files/media.js';
import { fileOperations } from '../../src/repositories/files.js';
import { bringsBytes } from '../../src/sync/outbox/overlay.js';
import { createRig, photoOn } from '../support/outboxRig.js';
import { aFile, cleaner } from '../support/records.js';

const context = { user: cleaner, newId: () => 'new' };

test('a file is shared with the extension that it was picked with, whatever it is then called', () => {
  const sharedAs = (name, mime, renamed = name) =>
    safeFileName(
      fileOperations.create(context, { name, mime, size_bytes: 5 }, { name: renamed }).values,
    );
  assert.deepEqual(
    [
      sharedAs('Budget.numbers', 'application/octet-stream'),
      sharedAs('Budget.numbers', 'application/zip', 'Budget 2027.01'),
      sharedAs('Hours.csv', 'application/vnd.ms-excel'),
      sharedAs('Plans.7z', 'application/x-7z-compressed'),
      sharedAs('photo.jpg', 'image/jpeg', 'Insurance.pdf'),
    ],
    ['Budget.numbers', 'Budget-2027-01.numbers', 'Hours.csv', 'Plans.7z', 'Insurance.jpg'],
  );
});

const renewOffline = async () => {
  const old = aFile({ uploaded_by: cleaner.id });
  const rig = await createRig(old);
  rig.failWhen('unavailable');
  const picked = photoOn(rig.disk, { name: 'photo.jpg' });
  await rig.outbox.add([fileOperations.renew(context, old, picked, { name: 'Renewed' })]);
  return { rig, old };
};

test('an unsent renewal shows with its own bytes, and uploads them after a restart', async () => {
  const { rig, old } = await renewOffline();
  await rig.restart();
  assert.equal(rig.view('files/new').replaces_id, old.id);
  assert.deepEqual(
    [old.path, 'files/new'].map((path) => rig.outbox.ledger.at(path).some(bringsBytes)),
    [false, true],
  );
  await rig.reconnect();
  assert.deepEqual([...rig.server.bytes], ['files/new']);
  assert.deepEqual([rig.view('files/new').upload_state, rig.disk.files.size], ['uploaded', 0]);
});

test('a renewal that comes second leaves no file, and its notice keeps the bytes', async () => {
  const { rig, old } = await renewOffline();
  rig.server.write(old.path, { successor_id: 'theirs' });
  await rig.reconnect();
  assert.deepEqual([rig.view('files/new'), rig.server.records.has('files/new')], [null, false]);
  assert.deepEqual([rig.outbox.notices.get().list[0].reason, rig.disk.files.size], ['renewed', 1]);
});

test('someone lacks a certificate unless one of that name has arrived and is still valid', () => {
  const held = (person_id, expires_on, facts) =>
    aFile({ name: 'Hazard communication.pdf', person_id, expires_on, ...facts });
  const files = [
    held('lapsed', '2027-01-10'),
    held('last-day', '2027-01-11'),
    held('twice', '2028-01-01', { name: 'HAZARD COMMUNICATION.jpg' }),
    held('twice', '2026-01-01'),
    held('unsent', '2028-01-01', { upload_state: 'pending' }),
    held('other', null, { name: 'Background check.pdf' }),
  ];
  const people = ['twice', 'last-day', 'unsent', 'lapsed', 'other'].map((id) => ({ id }));
  assert.deepEqual(
    coverageOf('hazard comm', { people, files, today: '2027-01-11' }).map(
      ({ id, state, isLacking }) => [id, state, isLacking],
    ),
    [
      ['other', 'missing', true],
      ['lapsed', 'expired', true],
      ['unsent', 'uploading', true],
      ['last-day', 'today', false],
      ['twice', 'valid', false],
    ],
  );
  assert.match(namesAmong(files).join(), /^hazard communication,Background check$/i);
});
