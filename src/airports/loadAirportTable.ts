import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { AirportTable, type AirportTableData } from './AirportTable';

export async function loadAirportTable(): Promise<AirportTable> {
  await yieldToEventLoop();
  // An import statement would evaluate the rows before the first screen.
  return AirportTable.create(require('./generated/airports.json') as AirportTableData);
}
