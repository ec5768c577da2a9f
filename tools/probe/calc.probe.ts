import { answerCalculation, type CaseValues } from './calc-answers';
import { inputLines, printAnswer } from './lines';

for await (const { id, calculator, inputs } of inputLines<{ id: string; calculator: string; inputs: CaseValues }>()) {
  printAnswer({ id, outputs: answerCalculation(calculator, inputs) });
}
