import { DRIVER_TABLES } from './drivers';
import { ELECTRICAL_TABLES } from './electrical';
import { FASTENER_TABLES } from './fasteners';
import { PIPE_TABLES } from './pipes';

export const CARD_TABLES = [...FASTENER_TABLES, ...DRIVER_TABLES, ...ELECTRICAL_TABLES, ...PIPE_TABLES];
