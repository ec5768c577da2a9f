import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';

/** The JSON lines of the file named on the command line. */
export async function* inputLines<Line>(): AsyncGenerator<Line> {
  for await (const line of createInterface({ input: createReadStream(process.argv[2]) })) {
    if (line.trim()) yield JSON.parse(line) as Line;
  }
}

export function printAnswer(answer: object): void {
  console.log(JSON.stringify(answer));
}
