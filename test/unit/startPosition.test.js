import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  canStandForSite,
  startDistanceOf,
  wasStartedFarAway,
} from '../../domain/jobs/startPosition.js';
import { anOrder } from '../support/records.js';

const site = { lat: 41.88, lng: -87.63 };
const unplaced = { lat: null, lng: null };
const startedAt = (start_lat, start_lng, start_accuracy) =>
  anOrder({ start_lat, start_lng, start_accuracy });
const north = (metres, accuracy) => startedAt(site.lat + metres / 111_195, site.lng, accuracy);

test('a start’s distance is over the ground, also across the date line and at zero degrees', () => {
  const km = (...inputs) => Math.round(startDistanceOf(...inputs) / 1000);
  assert.equal(km(startedAt(48.8566, 2.3522), { lat: 51.5074, lng: -0.1278 }), 344);
  assert.equal(km(startedAt(0, 179.99), { lat: 0, lng: -179.99 }), 2);
});

test('a start is flagged beyond 500 m, after allowing for its accuracy', () => {
  const starts = [north(490), north(510), north(900, 450), north(900, 350), north(510, null)];
  assert.deepEqual(
    starts.map((order) => wasStartedFarAway(order, site)),
    [false, true, false, true, true],
  );
});

test('nothing is flagged without both positions', () => {
  assert.equal(wasStartedFarAway(anOrder(), site), false);
  assert.equal(wasStartedFarAway(north(9000), unplaced), false);
  assert.equal(wasStartedFarAway(north(9000), undefined), false);
});

test('a start can become its building’s position unless it is vague or already the same', () => {
  assert.equal(canStandForSite(north(0, 20), unplaced), true);
  assert.equal(canStandForSite(north(900, 20), site), true);
  assert.equal(canStandForSite(north(20, 20), site), false);
  assert.equal(canStandForSite(north(900, 2000), unplaced), false);
  assert.equal(canStandForSite(anOrder(), unplaced), false);
});
