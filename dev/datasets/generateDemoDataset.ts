import {subBusinessDays} from 'date-fns/subBusinessDays';
import {subMonths} from 'date-fns/subMonths';
import {toLocalDate, type Timestamp} from '../../src/domain/dates';
import type {Property, RecordSet, WorkDay} from '../../src/domain/records';
import {generateBlock} from './generateBlock';
import {generateOvitraps, generateReadings, listWeeklyDates} from './generateOvitraps';
import {generateWorkDay, type GeneratedWorkDay, type WorkDayPlan} from './generateWorkDay';
import type {Random} from './random';

interface Agent {
  agentName: string;
  agentCode: string;
  neighbourhoods: string[];
  sampleProbability: number;
}

const AGENTS: Agent[] = [
  {
    agentName: 'Bruno Lima',
    agentCode: '3902',
    neighbourhoods: ['Centro', 'São José'],
    sampleProbability: 0.03,
  },
  {
    agentName: 'Ana Souza',
    agentCode: '4471',
    neighbourhoods: ['Bela Vista', 'Jardim Aurora'],
    sampleProbability: 0.08,
  },
  {
    agentName: 'Carla Nascimento',
    agentCode: '5120',
    neighbourhoods: ['Parque das Águas', 'Vila Esperança'],
    sampleProbability: 0.06,
  },
];
const BLOCKS_PER_NEIGHBOURHOOD = 3;
const PROPERTIES_PER_BLOCK = 26;
const TODAY_VISIT_COUNT = 14;
const LAB_DELAY_WORK_DAYS = 3;
const OVITRAP_COUNT = 40;
const UNREAD_OVITRAP_COUNT = 4;
const READING_WEEK_COUNT = 10;

/** Cycles last two months. */
export function getCycleAt(instant: Date): Pick<WorkDay, 'cycle' | 'cycleYear'> {
  return {cycle: Math.floor(instant.getMonth() / 2) + 1, cycleYear: instant.getFullYear()};
}

function generateAgentBlocks(random: Random, agentIndex: number, now: Timestamp): Property[][] {
  const {neighbourhoods} = AGENTS[agentIndex];
  const blockCount = neighbourhoods.length * BLOCKS_PER_NEIGHBOURHOOD;
  return Array.from({length: blockCount}, (_item, blockIndex) => {
    const neighbourhoodIndex = Math.floor(blockIndex / BLOCKS_PER_NEIGHBOURHOOD);
    const townBlockIndex = agentIndex * blockCount + blockIndex;
    return generateBlock(random, {
      neighbourhood: neighbourhoods[neighbourhoodIndex],
      blockNumber: townBlockIndex + 1,
      rowIndex: Math.floor(townBlockIndex / 4),
      columnIndex: townBlockIndex % 4,
      propertyCount: PROPERTIES_PER_BLOCK,
      createdAt: subBusinessDays(now, 80 - townBlockIndex).getTime(),
    });
  });
}

/** The previous cycle, a LIRAa week, then this cycle with a recovery day, ending today. */
function generateAgentWork(
  random: Random,
  agent: Agent,
  blocks: Property[][],
  now: Timestamp,
): GeneratedWorkDay[] {
  const {agentName, agentCode, sampleProbability} = agent;

  function generateDay(
    workDaysAgo: number,
    properties: Property[],
    overrides: Partial<WorkDayPlan> = {},
  ): GeneratedWorkDay {
    return generateWorkDay(random, {
      ...getCycleAt(new Date(now)),
      agentName,
      agentCode,
      sampleProbability,
      properties,
      now,
      date: toLocalDate(subBusinessDays(now, workDaysAgo)),
      activity: 'LI_T',
      visitType: 'NORMAL',
      isBlockCompleted: true,
      hasLabResults: workDaysAgo >= LAB_DELAY_WORK_DAYS,
      ...overrides,
    });
  }

  const previousCycleDays = blocks.map((block, index) =>
    generateDay(44 - index * 5, block, getCycleAt(subMonths(now, 2))),
  );
  const surveyDays = [blocks[1], blocks[4]].map((block, index) =>
    generateDay(
      11 - index,
      block.filter(property => property.type !== 'PE'),
      {activity: 'LIRAA', isBlockCompleted: false},
    ),
  );
  const currentCycleDays = blocks.slice(0, -1).map((block, index) => generateDay(6 - index, block));
  const pendingPropertyIds = currentCycleDays
    .slice(0, BLOCKS_PER_NEIGHBOURHOOD)
    .flatMap(day => day.visits.filter(visit => visit.pendingStatus !== 'NONE'))
    .map(visit => visit.propertyId);
  const pendingProperties = blocks
    .flat()
    .filter(property => pendingPropertyIds.includes(property.id));
  return [
    ...previousCycleDays,
    ...surveyDays,
    ...currentCycleDays,
    generateDay(1, pendingProperties, {visitType: 'RECOVERY', isBlockCompleted: false}),
    generateDay(0, blocks[blocks.length - 1].slice(0, TODAY_VISIT_COUNT), {
      isBlockCompleted: false,
      sampleProbability: 0.2,
    }),
  ];
}

/** An invented town whose dates are relative to `now`. */
export function generateDemoDataset(random: Random, now: Timestamp): RecordSet {
  const blocksByAgent = AGENTS.map((_agent, index) => generateAgentBlocks(random, index, now));
  const days = AGENTS.flatMap((agent, index) =>
    generateAgentWork(random, agent, blocksByAgent[index], now),
  );
  const properties = blocksByAgent.flat(2);
  const ovitraps = generateOvitraps(random, properties, OVITRAP_COUNT);
  const dates = listWeeklyDates(toLocalDate(now), READING_WEEK_COUNT);
  return {
    properties,
    workDays: days.map(day => day.workDay),
    visits: days.flatMap(day => day.visits),
    ovitraps,
    ovitrapReadings: ovitraps.flatMap((ovitrap, index) =>
      generateReadings(random, ovitrap, index < UNREAD_OVITRAP_COUNT ? dates.slice(0, -1) : dates),
    ),
  };
}
