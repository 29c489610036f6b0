import type { SoilMoisture, WateringSavings } from '@plotling/contract';
import { apiClient } from './api-client';

export async function fetchSoilMoisture(plantId: string): Promise<SoilMoisture> {
  return (await apiClient.get<SoilMoisture>(`/plants/${plantId}/moisture`)).data;
}

export async function fetchWateringSavings(): Promise<WateringSavings> {
  return (await apiClient.get<WateringSavings>('/agenda/savings')).data;
}
