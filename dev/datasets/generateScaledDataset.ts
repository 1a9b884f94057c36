import {subBusinessDays} from 'date-fns/subBusinessDays';
import {subMonths} from 'date-fns/subMonths';
import {toLocalDate, type Timestamp} from '../../src/domain/dates';
import type {Property, RecordSet} from '../../src/domain/records';
import {generateBlock} from './generateBlock';
import {getCycleAt} from './generateDemoDataset';
import {generateOvitraps, generateReadings, listWeeklyDates} from './generateOvitraps';
import {generateWorkDay, type GeneratedWorkDay} from './generateWorkDay';
import type {Random} from './random';

interface DatasetSize {
  /** Each agent covers 1,000 properties, and visits each of them once per cycle. */
  agentCount: number;
  cycleCount: number;
  ovitrapCount: number;
  readingCount: number;
}

export const DATASET_SIZES = {
  agent: {agentCount: 1, cycleCount: 5, ovitrapCount: 20, readingCount: 1_000},
  team: {agentCount: 10, cycleCount: 5, ovitrapCount: 200, readingCount: 10_000},
  city: {agentCount: 100, cycleCount: 3, ovitrapCount: 3_000, readingCount: 80_000},
} satisfies Record<string, DatasetSize>;

const BLOCKS_PER_AGENT = 40;
const BLOCKS_PER_NEIGHBOURHOOD = 20;
const PROPERTIES_PER_BLOCK = 25;
const FIRST_NAMES = [
  'Ana',
  'Bruno',
  'Carla',
  'Davi',
  'Elza',
  'Fábio',
  'Gil',
  'Hugo',
  'Iara',
  'João',
];
const LAST_NAMES = [
  'Souza',
  'Lima',
  'Alves',
  'Rocha',
  'Dias',
  'Melo',
  'Reis',
  'Nunes',
  'Brito',
  'Sá',
];
const NEIGHBOURHOOD_NAMES = ['Jardim Aurora', 'Bela Vista', 'São José', 'Vila Esperança'];

function getAgentName(agentIndex: number): string {
  const lastName = LAST_NAMES[Math.floor(agentIndex / FIRST_NAMES.length)];
  return `${FIRST_NAMES[agentIndex % FIRST_NAMES.length]} ${lastName}`;
}

function getNeighbourhoodName(blockIndex: number): string {
  const index = Math.floor(blockIndex / BLOCKS_PER_NEIGHBOURHOOD);
  const sectorNumber = Math.floor(index / NEIGHBOURHOOD_NAMES.length) + 1;
  return `${NEIGHBOURHOOD_NAMES[index % NEIGHBOURHOOD_NAMES.length]} ${sectorNumber}`;
}

/** One work day per block. The cycle with `cyclesAgo` 0 ends today. */
function generateCycle(
  random: Random,
  blocks: Property[][],
  cyclesAgo: number,
  now: Timestamp,
): GeneratedWorkDay[] {
  return blocks.map((properties, blockIndex) => {
    const agentIndex = Math.floor(blockIndex / BLOCKS_PER_AGENT);
    const workDaysAgo = (cyclesAgo + 1) * BLOCKS_PER_AGENT - (blockIndex % BLOCKS_PER_AGENT) - 1;
    return generateWorkDay(random, {
      ...getCycleAt(subMonths(now, 2 * cyclesAgo)),
      properties,
      now,
      agentName: getAgentName(agentIndex),
      agentCode: String(4471 + agentIndex),
      date: toLocalDate(subBusinessDays(now, workDaysAgo)),
      activity: 'LI_T',
      visitType: 'NORMAL',
      isBlockCompleted: workDaysAgo > 0,
      sampleProbability: 0.08,
      hasLabResults: workDaysAgo > 2,
    });
  });
}

export function generateScaledDataset(
  random: Random,
  size: DatasetSize,
  now: Timestamp,
): RecordSet {
  const blockCount = size.agentCount * BLOCKS_PER_AGENT;
  const gridWidth = Math.ceil(Math.sqrt(blockCount));
  const registeredAt = subMonths(now, 13).getTime();
  const blocks = Array.from({length: blockCount}, (_item, blockIndex) =>
    generateBlock(random, {
      neighbourhood: getNeighbourhoodName(blockIndex),
      blockNumber: blockIndex + 1,
      rowIndex: Math.floor(blockIndex / gridWidth),
      columnIndex: blockIndex % gridWidth,
      propertyCount: PROPERTIES_PER_BLOCK,
      createdAt: registeredAt + blockIndex * PROPERTIES_PER_BLOCK,
    }),
  );
  const days = Array.from({length: size.cycleCount}, (_item, index) =>
    generateCycle(random, blocks, size.cycleCount - 1 - index, now),
  ).flat();
  const properties = blocks.flat();
  const ovitraps = generateOvitraps(random, properties, size.ovitrapCount);
  const dates = listWeeklyDates(toLocalDate(now), Math.ceil(size.readingCount / size.ovitrapCount));
  return {
    properties,
    workDays: days.map(day => day.workDay),
    visits: days.flatMap(day => day.visits),
    ovitraps,
    ovitrapReadings: ovitraps
      .flatMap(ovitrap => generateReadings(random, ovitrap, dates))
      .slice(0, size.readingCount),
  };
}
