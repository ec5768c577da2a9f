import shell from './locales/en/shell.json';
import tools from './locales/en/tools.json';
import measurements from './locales/en/measurements.json';
import ar from './locales/en/ar.json';
import practice from './locales/en/practice.json';
import search from './locales/en/search.json';
import library from './locales/en/library.json';
import units from './locales/en/units.json';
import calculators from './locales/en/calculators.json';
import sensors from './locales/en/sensors.json';
import plans from './locales/en/plans.json';
import records from './locales/en/records.json';

export const ENGLISH = {
  ...shell,
  ...tools,
  ...measurements,
  ...ar,
  ...practice,
  ...search,
  ...library,
  ...units,
  ...calculators,
  ...sensors,
  ...plans,
  ...records,
};
