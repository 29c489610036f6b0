import type { SoilMoisture, WateringSavings } from '@plotling/contract';
import { callApi } from './call-api';

export function fetchSoilMoisture(plantId: string): Promise<SoilMoisture> {
  return callApi('GET /plants/:id/moisture', { params: { id: plantId } });
}

export function fetchWateringSavings(): Promise<WateringSavings> {
  return callApi('GET /agenda/savings');
}
