import type { Discipline } from '../schemas/program';

export const DISCIPLINE_LABELS: Record<Discipline, string> = {
  nursing: 'Nursing',
  dental: 'Dental hygiene and assisting',
  respiratory: 'Respiratory care',
  imaging: 'Imaging technology',
  pt: 'Physical therapy',
  ot: 'Occupational therapy',
};
