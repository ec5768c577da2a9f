export { bothHalves, readClock, showClock, usesTwelveHours, writeClock } from './clock';
export * from './days';
export * from './shift-form';
export * from './shifts';
