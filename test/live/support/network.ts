import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readlinkSync } from 'node:fs';

export const SCHOOL = '10.77.0.1';
const HOME = '10.77.0.2';

const runIn = (pid, command) =>
  execFileSync('nsenter', ['--target', String(pid), '--net', ...command.split(' ')]);

/**
 * The school is this process's network namespace, and a student's home is another. One cable joins
 * them, and neither has any other route. A namespace goes when its last process does.
 */
export async function layNetwork() {
  const { OUTER_NETWORK } = process.env;
  if (!OUTER_NETWORK || OUTER_NETWORK === readlinkSync('/proc/self/ns/net')) {
    throw new Error('Run this suite with "npm run test:live", which gives it its own network.');
  }

  const home = spawn('unshare', ['--net', 'sh', '-c', 'echo ready; exec cat']);
  await once(home.stdout, 'data');
  const ends = [
    [process.pid, SCHOOL],
    [home.pid, HOME],
  ];
  runIn(process.pid, `ip link add cable type veth peer name cable netns ${home.pid}`);
  for (const [pid, address] of ends) {
    runIn(pid, `ip address add ${address}/24 dev cable`);
    runIn(pid, 'ip link set cable up');
    runIn(pid, 'ip link set lo up');
  }

  // Packets are dropped as they arrive, so that their sender is told nothing.
  function filter(...rules) {
    const script = [
      'add table inet faults',
      'add chain inet faults arriving { type filter hook input priority 0; }',
      'flush chain inet faults arriving',
      ...rules.map((rule) => `add rule inet faults arriving iifname cable ${rule}`),
    ];
    for (const [pid] of ends) runIn(pid, `nft ${script.join('; ')}`);
  }

  return {
    homePid: home.pid,
    cut: () => filter('drop'),
    cutAllBut: (port) => filter(`tcp dport ${port} accept`, `tcp sport ${port} accept`, 'drop'),
    blockUdp: () => filter('meta l4proto udp drop'),
    limitTo: (kilobits) =>
      filter(`meta l4proto udp limit rate over ${kilobits * 125} bytes/second drop`),
    mend: () => filter(),
    async remove() {
      runIn(process.pid, 'ip link delete cable');
      home.stdin.end();
      await once(home, 'exit');
    },
  };
}
