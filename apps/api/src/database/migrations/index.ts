import { CreateCoreTables } from './1799436176529-create-core-tables';
import { CreateDiagnoses } from './1799436493840-create-diagnoses';

export const migrations = [CreateCoreTables, CreateDiagnoses];
