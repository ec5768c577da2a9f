import { MEASUREMENTS } from '../../types';
import { recordSource, type RecordSource } from '../source';

export const MEASUREMENT_SOURCES: RecordSource[] = [
  recordSource({
    kind: MEASUREMENTS,
    type: 'measurement',
    describe: ({ id, tool, name, note, practice, createdAt }) => ({
      title: name,
      body: note,
      label: practice ? 'measurement.practice' : `toolName.${tool}`,
      date: createdAt,
      destination: { screen: 'MeasurementDetail', params: { id } },
    }),
  }),
];
