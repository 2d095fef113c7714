import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { LocationFix } from '@/domain/sampling';
import { addMs, getLatest, SECOND_MS, type Timestamp } from '@/domain/time';

import { buildTrackPoint } from './factories';
import type { FakePlatform } from './fake-platform';

export interface Recording {
  name: string;
  startedAt: Timestamp;
  /** In delivery order, which is not always time order. */
  fixes: LocationFix[];
  expectedPointCount: number;
  expectedKm: number;
}

export const METRES_PER_LATITUDE_DEGREE = 111_194.93;

/** Builds a drive due north. The first fix is at `startAt`. */
export function buildFixes(
  startAt: Timestamp,
  fixCount: number,
  { stepM = 150, intervalMs = 10 * SECOND_MS } = {},
) {
  const origin = buildTrackPoint();
  return Array.from({ length: fixCount }, (_, index) => ({
    ...origin,
    at: addMs(startAt, index * intervalMs),
    lat: origin.lat + (index * stepM) / METRES_PER_LATITUDE_DEGREE,
  }));
}

function readCsvRows(directory: string, fileName: string) {
  const lines = readFileSync(path.join(directory, 'tracks', fileName), 'utf8')
    .trim()
    .split(/\r?\n/);
  return lines.slice(1).map((line) => line.split(','));
}

function readRealRecordings(directory: string): Recording[] {
  return readCsvRows(directory, 'expected.csv').map(
    ([name = '', startedAt = '', pointCount, expectedKm]) => ({
      name,
      startedAt,
      fixes: readCsvRows(directory, name).map(([at = '', lat, lon, accuracyM, speedKmh]) => ({
        at,
        lat: Number(lat),
        lon: Number(lon),
        accuracyM: Number(accuracyM),
        speedKmh: speedKmh ? Number(speedKmh) : null,
      })),
      expectedPointCount: Number(pointCount),
      expectedKm: Number(expectedKm),
    }),
  );
}

/** Returns a generated drive and, if `REAL_DATA_DIRECTORY` is set, the real recordings in it. */
export function listRecordings(): Recording[] {
  const startedAt = '2024-06-03T00:00:00.000Z';
  const fixes = buildFixes(startedAt, 83);
  const generatedDrive = {
    name: 'a generated drive',
    startedAt,
    fixes,
    expectedPointCount: 83,
    expectedKm: 12.3,
  };
  const directory = process.env.REAL_DATA_DIRECTORY;
  return [generatedDrive, ...(directory ? readRealRecordings(directory) : [])];
}

/** Delivers each fix to the location task's handler. The clock follows the fixes, and never runs backwards. */
export async function replayFixes({ clock, location }: FakePlatform, fixes: LocationFix[]) {
  for (const fix of fixes) {
    clock.setTime(getLatest(clock.now(), fix.at));
    await location.deliverFixes([fix]);
  }
}
