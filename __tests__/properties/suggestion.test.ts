import {findLatestVisit} from '../../src/database/repositories/coverageRepository';
import {
  loadSuggestion,
  type SuggestionMode,
} from '../../src/database/repositories/suggestionRepository';
import type {Property, Visit, WorkDay} from '../../src/domain/records';
import {buildProperty, buildWorkDay} from '../../test/factories';
import {buildHouses, buildVisits} from '../../test/propertyFixtures';
import {openTestDatabase} from '../../test/testDatabase';

const today = buildWorkDay();
const yesterday = buildWorkDay({date: '2027-03-08'});
const previousCycleDay = buildWorkDay({date: '2027-01-12', cycle: 1});
const houses = buildHouses(['10', '12', '14', '16']);
const [house10, house12, house14, house16] = houses;

async function suggestAfter(
  visits: Visit[],
  {
    properties = houses,
    workDay = today,
    mode,
  }: {properties?: Property[]; workDay?: WorkDay; mode?: SuggestionMode} = {},
) {
  const workDays = [workDay, yesterday, previousCycleDay];
  const database = await openTestDatabase({properties, workDays, visits});
  return loadSuggestion(database, workDay, await findLatestVisit(database, workDay), mode);
}

describe('within a block', () => {
  it('starts at the first property of the neighbourhood', async () => {
    const properties = [buildProperty({neighbourhood: 'Centro'}), ...houses];

    expect(await suggestAfter([], {properties})).toMatchObject({property: {number: '10'}});
  });

  it('continues after the last visit, not at a skipped house', async () => {
    expect(await suggestAfter(buildVisits(today, [house12]))).toMatchObject({
      property: {number: '14'},
      canCompleteBlock: false,
    });
  });

  it('returns to a skipped house at the end of the block', async () => {
    expect(await suggestAfter(buildVisits(today, [house12, house14, house16]))).toMatchObject({
      property: {number: '10'},
      canCompleteBlock: true,
    });
  });

  it('continues where the previous work day stopped', async () => {
    expect(await suggestAfter(buildVisits(yesterday, [house12]))).toMatchObject({
      property: {number: '14'},
    });
  });

  it('follows the order of the previous cycle', async () => {
    const visits = [
      ...buildVisits(previousCycleDay, [house16, house14, house12, house10]),
      ...buildVisits(today, [house16]),
    ];

    expect(await suggestAfter(visits)).toMatchObject({property: {number: '14'}});
  });

  it('puts a house that the previous cycle missed after its neighbour', async () => {
    const visits = [
      ...buildVisits(previousCycleDay, [house10, house14, house16]),
      ...buildVisits(today, [house10]),
    ];

    expect(await suggestAfter(visits)).toMatchObject({property: {number: '12'}});
  });

  it('skips a deactivated property', async () => {
    const properties = [house10, {...house12, isActive: false}, house14];

    expect(await suggestAfter(buildVisits(today, [house10]), {properties})).toMatchObject({
      property: {number: '14'},
    });
  });

  it('ignores the visits of another activity', async () => {
    const workDay = buildWorkDay({activity: 'DF'});

    expect(await suggestAfter(buildVisits(yesterday, houses), {workDay})).toMatchObject({
      property: {number: '10'},
    });
  });

  it('predicts a new house when no registered one is left', async () => {
    expect(await suggestAfter(buildVisits(today, houses))).toMatchObject({
      values: {street: 'Rua das Acácias', number: '18', block: '12', side: '1', type: 'R'},
    });
  });

  it('predicts from the new street alone after a corner', async () => {
    const properties = [...houses, buildProperty({street: 'Rua dos Ipês', number: '301'})];

    expect(await suggestAfter(buildVisits(today, properties), {properties})).toMatchObject({
      values: {street: 'Rua dos Ipês', number: '303'},
    });
  });
});

describe('after a completed block', () => {
  const workDay = buildWorkDay({completedBlocks: ['12']});
  const visits = buildVisits(workDay, [house10]);

  it('moves to the following block', async () => {
    const properties = [...houses, buildProperty({block: '2'}), buildProperty({block: '13'})];

    expect(await suggestAfter(visits, {properties, workDay})).toMatchObject({
      property: {block: '13'},
    });
  });

  it('predicts no further house', async () => {
    expect(await suggestAfter(visits, {workDay})).toMatchObject({
      kind: 'EMPTY',
      completedBlock: {block: '12'},
    });
  });
});

describe('after a recovery visit', () => {
  const closedVisits = buildVisits(yesterday, [house10, house14], {pendingStatus: 'CLOSED'});

  it('suggests the next property to recover', async () => {
    const recoveries = buildVisits(today, [house10], {visitType: 'RECOVERY'});

    expect(await suggestAfter([...closedVisits, ...recoveries])).toMatchObject({
      reason: 'RECOVERY',
      property: {number: '14'},
    });
  });

  it('returns to the block once each pending property has been tried', async () => {
    const recoveries = buildVisits(today, [house10, house14], {
      visitType: 'RECOVERY',
      pendingStatus: 'CLOSED',
    });

    expect(await suggestAfter([...closedVisits, ...recoveries])).toMatchObject({
      reason: 'UNVISITED',
      property: {number: '16'},
    });
  });
});

describe('on a PE day', () => {
  const workDay = buildWorkDay({activity: 'PE'});
  const points = buildHouses(['20', '30'], {type: 'PE'});
  const properties = [...houses, ...points];

  it('suggests the next strategic point that is due', async () => {
    expect(
      await suggestAfter(buildVisits(yesterday, [points[0]]), {properties, workDay}),
    ).toMatchObject({property: {number: '30'}});
  });

  it('predicts no house once none is due', async () => {
    expect(await suggestAfter(buildVisits(workDay, points), {properties, workDay})).toMatchObject({
      kind: 'EMPTY',
      reason: 'STRATEGIC_POINT',
    });
  });
});

describe('under To recover', () => {
  it('moves on from a house that was closed again in another activity', async () => {
    const treatmentDay = buildWorkDay({activity: 'T'});
    const visits = [
      ...buildVisits(yesterday, [house10, house12], {pendingStatus: 'CLOSED'}),
      ...buildVisits(treatmentDay, [house10], {pendingStatus: 'CLOSED', visitType: 'NORMAL'}),
    ];

    expect(await suggestAfter(visits, {workDay: treatmentDay, mode: 'RECOVERY'})).toMatchObject({
      property: {number: '12'},
    });
  });
});
