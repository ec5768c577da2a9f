export * from './ClockField';
export * from './DayField';
export * from './QuantityField';
