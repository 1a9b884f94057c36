import {getEpidemiologicalWeek, getNextUpdatedAt} from '../../src/domain/dates';

describe('getEpidemiologicalWeek', () => {
  it.each([
    ['2026-01-03', 53, 2025],
    ['2027-01-03', 1, 2027],
    ['2023-12-31', 1, 2024],
  ])('puts %s in week %i of %i', (date, weekNumber, year) => {
    expect(getEpidemiologicalWeek(date)).toMatchObject({weekNumber, year});
  });

  it('runs from Sunday to Saturday', () => {
    expect(getEpidemiologicalWeek('2027-03-09')).toMatchObject({
      startDate: '2027-03-07',
      endDate: '2027-03-13',
    });
  });
});

describe('getNextUpdatedAt', () => {
  it('returns the current time when the clock is ahead of the record', () => {
    expect(getNextUpdatedAt(5000, 1000)).toBe(5000);
  });

  it('stays ahead of the record after the clock moves back', () => {
    expect(getNextUpdatedAt(1000, 5000)).toBe(5001);
  });
});
