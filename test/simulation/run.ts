import { parseArgs } from 'node:util';
import { inMemory } from './backends';
import { simulate } from './Simulation';

const { values } = parseArgs({
  options: {
    from: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '5000' },
    trace: { type: 'string' },
  },
});

const print = (...parts: unknown[]) =>
  console.log(
    parts
      .map((part) => (typeof part === 'string' ? part : JSON.stringify(part)))
      .join(' ')
      .replace(/\d{8}-0000-4000-8000-0*/g, '#')
      .replace(/x{100,}/g, '…'),
  );

async function main() {
  const from = Number(values.trace ?? values.from);
  const count = values.trace ? 1 : Number(values.seeds);
  let failed = 0;
  for (let seed = from; seed < from + count; seed++) {
    await simulate(seed, inMemory, values.trace ? print : undefined).catch((error) => {
      failed += 1;
      print(values.trace ? error.cause.stack : error.message);
    });
  }
  console.log(`${count - failed} of ${count} seeds held every invariant.`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main();
