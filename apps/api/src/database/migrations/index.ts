import { CreateCoreTables } from './1799436176529-create-core-tables';

export const migrations = [CreateCoreTables];
