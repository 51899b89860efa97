import { HANDS, passRate } from './simulated-traces';

const { honest, ...dishonest } = HANDS;
const wobbling = [3, 6, 9].map((wobble) => [`wobble of ${wobble}`, honest(wobble)]);

for (const [name, hand] of [...wobbling, ...Object.entries(dishonest)]) {
  console.log(`${name}: ${(passRate(hand, 100) * 100).toFixed(1)}% pass`);
}
