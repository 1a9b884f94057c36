import type {RecordLocation} from '../../../domain/records';
import {LATITUDE, LONGITUDE} from '../cells/numberCells';
import {defineColumn, type Column} from './Column';

export function defineCoordinateColumns<Row>(
  getLocation: (row: Row) => Pick<RecordLocation, 'latitude' | 'longitude'>,
): Record<'latitude' | 'longitude', Column<Row, number | null>> {
  return {
    latitude: defineColumn('latitude', LATITUDE, row => getLocation(row).latitude, {
      synonyms: ['Lat'],
    }),
    longitude: defineColumn('longitude', LONGITUDE, row => getLocation(row).longitude, {
      synonyms: ['Long', 'Lon', 'Lng'],
    }),
  };
}
