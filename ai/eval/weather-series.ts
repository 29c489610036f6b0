import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { WeatherDay } from '../../apps/api/src/adapters/weather/weather-client';

type WeatherRow = Record<'date' | 'precip_mm' | 'tmax_c' | 'tmin_c', string>;

export async function readWeatherSeries(filePath: string, offsetC = 0): Promise<WeatherDay[]> {
  const rows = parse<WeatherRow>(await readFile(filePath), { columns: true });
  return rows.map((row) => ({
    date: row.date,
    precipMm: parseValue(row.precip_mm, 0),
    maxC: parseValue(row.tmax_c, offsetC),
    minC: parseValue(row.tmin_c, offsetC),
  }));
}

function parseValue(text: string, offset: number): number | null {
  return text === '' ? null : Number(text) + offset;
}
