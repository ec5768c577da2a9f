import { createTracePlayer, type TraceLine } from '@jobsite/shared/ar';
import { inputLines, printAnswer } from './lines';

const player = createTracePlayer(printAnswer);
for await (const line of inputLines<TraceLine>()) player.play(line);
player.finish();
