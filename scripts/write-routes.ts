import { writeFile } from 'node:fs/promises';
import { routeTable } from '../packages/api/src/contract/route-table';

await writeFile(
  'packages/api/src/client/routes.ts',
  `// Written from the contract by \`npm run routes\`.

  export const ROUTES = ${JSON.stringify(routeTable)} as const;`,
);
