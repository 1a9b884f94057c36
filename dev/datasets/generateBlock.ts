import type {PropertyType} from '../../src/domain/codes';
import type {Timestamp} from '../../src/domain/dates';
import type {Property} from '../../src/domain/records';
import type {Random} from './random';

const STREET_NAMES = [
  'Rua das Acácias',
  'Rua dos Ipês',
  'Avenida Central',
  'Rua São João',
  'Travessa da Conceição',
  'Rua Sete de Setembro',
  'Rua das Palmeiras',
  'Avenida Presidente Juscelino Kubitschek',
  'Rua do Comércio',
  'Rua Tiradentes',
  'Rua Professora Maria José de Araújo',
];
const TOWN_ORIGIN = {latitude: -19.9156, longitude: -43.9417};
const BLOCK_SPACING_DEGREES = 0.0016;
const PROPERTIES_PER_SIDE = 13;

interface BlockPlan {
  neighbourhood: string;
  blockNumber: number;
  /** The block's position on the town's grid. */
  rowIndex: number;
  columnIndex: number;
  propertyCount: number;
  createdAt: Timestamp;
}

function drawPropertyType(random: Random): PropertyType {
  return random.drawBoolean(0.8)
    ? 'R'
    : random.drawItem(['C', 'C', 'C', 'C', 'TB', 'TB', 'TB', 'O', 'O', 'PE']);
}

/** Returns the properties of one block in walking order. */
export function generateBlock(random: Random, plan: BlockPlan): Property[] {
  const {neighbourhood, blockNumber, createdAt} = plan;
  let houseNumber = random.drawInteger(5, 90) * 2;

  function drawCoordinate(origin: number, gridIndex: number): number {
    return Number(
      (origin + (gridIndex + random.drawFraction() * 0.8) * BLOCK_SPACING_DEGREES).toFixed(6),
    );
  }

  return Array.from({length: plan.propertyCount}, (_item, index) => {
    const sideIndex = Math.floor(index / PROPERTIES_PER_SIDE);
    const type = drawPropertyType(random);
    houseNumber += random.drawInteger(2, 6) * 2;
    return {
      id: random.drawId(createdAt + index),
      neighbourhood,
      block: String(blockNumber),
      side: String(sideIndex + 1),
      street: STREET_NAMES[(blockNumber + 9 + sideIndex) % STREET_NAMES.length],
      number: String(houseNumber),
      complement: random.drawBoolean(0.06) ? random.drawItem(['Fundos', 'Casa 2']) : null,
      type,
      residentCount: type === 'R' ? random.drawInteger(1, 6) : null,
      latitude: drawCoordinate(TOWN_ORIGIN.latitude, -plan.rowIndex),
      longitude: drawCoordinate(TOWN_ORIGIN.longitude, plan.columnIndex),
      gpsAccuracyM: random.drawInteger(4, 18),
      isLowAccuracy: false,
      isActive: true,
      createdAt: createdAt + index,
      updatedAt: createdAt + index,
      deletedAt: null,
    };
  });
}
