import { expect, test } from '@jest/globals';
import { listSeverityRecords, positionRecords } from './severity-history';

function listPositions(dates) {
  return positionRecords(dates.map((date) => ({ date }))).map((record) => record.position);
}

test('the records start with the diagnosis itself', () => {
  const records = listSeverityRecords({ severity: 4, checks: [{ severity: 1 }] });

  expect(records.map((record) => record.severity)).toEqual([4, 1]);
});

test('positions are proportional to time', () => {
  expect(listPositions(['2027-06-10', '2027-06-12', '2027-06-18'])).toEqual([0, 0.25, 1]);
});

test('records of one day do not overlap', () => {
  expect(listPositions(['2027-06-10', '2027-06-10'])).toEqual([0, 1]);
});
