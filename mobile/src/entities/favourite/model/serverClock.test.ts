import { createTimestamp, recordServerTime } from './serverClock';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T09:00:00Z') });
});

it('corrects a slow device clock by the Date header', () => {
  recordServerTime('Sat, 09 Jan 2027 10:00:00 GMT');
  jest.advanceTimersByTime(30_000);

  expect(createTimestamp()).toBe('2027-01-09T10:00:31.000Z');
});

it('keeps the offset when a response has no Date header', () => {
  recordServerTime('Sat, 09 Jan 2027 10:00:00 GMT');
  recordServerTime(undefined);

  expect(createTimestamp()).toBe('2027-01-09T10:00:01.000Z');
});

it('keeps timestamps in order when the offset shrinks', () => {
  recordServerTime('Sat, 09 Jan 2027 09:00:05 GMT');
  const firstTimestampMs = Date.parse(createTimestamp());
  recordServerTime('Sat, 09 Jan 2027 09:00:04 GMT');

  expect(Date.parse(createTimestamp())).toBeGreaterThan(firstTimestampMs);
});

it('dates a change after the write that it supersedes', () => {
  expect(createTimestamp('2027-01-09T09:30:00.123456Z')).toBe('2027-01-09T09:30:00.124Z');
});
