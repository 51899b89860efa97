const OURS = '^(apps|packages|adapters|dev|test|bench)/';

const only = (name, from, allowed) => ({
  name,
  severity: 'error',
  from: { path: from },
  to: { path: OURS, pathNot: allowed },
});

/** A folder may import those after it in its app's list, and none before. */
const layers = (app, order) =>
  order.slice(1).map((layer, index) => ({
    name: `${app}-imports-run-downward`,
    severity: 'error',
    from: { path: `^apps/${app}/src/(${layer})/` },
    to: { path: `^apps/${app}/src/(${order.slice(0, index + 1).join('|')})/` },
  }));

export default {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    only('core-stands-alone', '^packages/(domain|theme|outbox|media)/', '^packages/$1/'),
    only('contracts-use-only-the-core', '^packages/(api|ports)/', '^packages/($1|domain|theme)/'),
    only('packages-use-only-packages', '^packages/', '^packages/'),
    only('apps-use-only-packages', '^apps/([^/]+)/src/', '^(apps/$1|packages)/'),
    only('adapters-use-only-packages', '^adapters/([^/]+)/', '^(adapters/$1|packages)/'),
    only('entries-hand-in-adapters', '^apps/([^/]+)/[^/]+$', '^(apps/$1|packages|adapters)/'),
    ...layers('server', ['features', 'platform']),
    ...layers('student', ['app', 'features', 'players', 'ui|offline', 'device']),
    ...layers('console', ['routes', 'features', 'editors', 'ui', 'platform']),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['^[^/]+/[^/]+/(dist|test|\\.expo)/', '\\.test\\.tsx?$'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
