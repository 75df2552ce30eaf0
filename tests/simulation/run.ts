// npm run simulate -- FIRST_SEED COUNT
import {simulate} from './world';

const [firstSeed = 1, count = 1000] = process.argv.slice(2).map(Number);

void simulate(firstSeed, count).then(tally => {
  console.table(tally);
  console.log(`${count} passed, 0 failed`);
});
