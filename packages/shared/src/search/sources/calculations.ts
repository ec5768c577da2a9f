import { CALCULATORS, showResults } from '../../calculators';
import { CALCULATIONS, SHIFTS } from '../../types';
import { recordSource, type RecordSource } from '../source';

export const CALCULATION_SOURCES: RecordSource[] = [
  recordSource({
    kind: CALCULATIONS,
    type: 'calculation',
    describe: ({ id, calculatorId, name = '', outputs, units, createdAt }) => ({
      title: name,
      // The figures as they were seen when saved, which is how people remember them.
      body: showResults(CALCULATORS[calculatorId], outputs, { locale: 'en', units })
        .flatMap(({ main, texts }) => (main ? [texts[0]] : []))
        .join(' · '),
      label: `toolName.${calculatorId}`,
      date: createdAt,
      destination: { screen: 'Calculator', params: { id: calculatorId, recordId: id } },
    }),
  }),
  recordSource({
    kind: SHIFTS,
    type: 'shift',
    describe: ({ id, date, job, note }) => ({
      title: job,
      body: note,
      label: 'toolName.timesheet',
      date,
      destination: { screen: 'ShiftForm', params: { id } },
    }),
  }),
];
