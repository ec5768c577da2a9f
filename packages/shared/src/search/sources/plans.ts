import { PLAN_MARKS, PLANS } from '../../types';
import { recordSource, type RecordSource } from '../source';

export const PLAN_SOURCES: RecordSource[] = [
  recordSource({
    kind: PLANS,
    type: 'plan',
    describe: ({ id, name, createdAt }) => ({
      title: name,
      body: '',
      date: createdAt,
      destination: { screen: 'PlanEditor', params: { id } },
    }),
  }),
  recordSource({
    kind: PLAN_MARKS,
    type: 'plan',
    describe({ planId, page, text, measurement, createdAt }) {
      const body = text ?? measurement?.name;
      if (!body) return null;
      return {
        title: '',
        body,
        titleFrom: { kind: PLANS, id: planId },
        date: createdAt,
        destination: { screen: 'PlanEditor', params: { id: planId, page: String(page) } },
      };
    },
  }),
];
