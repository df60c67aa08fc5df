const TESTS = '\\.test\\.tsx?$|/testing/';

module.exports = {
  forbidden: [
    {
      name: 'core-has-no-io',
      severity: 'error',
      from: { path: '^packages/core', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'core-knows-no-app',
      severity: 'error',
      from: { path: '^packages/core' },
      to: { path: '^apps/' },
    },
    {
      name: 'apps-meet-in-core',
      severity: 'error',
      from: { path: '^apps/([^/]+)/', pathNot: TESTS },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'lib-knows-no-screen',
      severity: 'error',
      from: { path: '^apps/mobile/(lib|locales)/', pathNot: TESTS },
      to: { path: '^apps/mobile/(screens|navigation|contexts)/' },
    },
    {
      name: 'kit-knows-no-navigation-or-feature',
      severity: 'error',
      from: { path: '^apps/mobile/screens/common/', pathNot: TESTS },
      to: { path: '^apps/mobile/(navigation/|screens/(?!common/))|@react-navigation/' },
    },
    {
      name: 'screens-call-through-queries',
      severity: 'error',
      from: { path: '^apps/mobile/screens/', pathNot: TESTS },
      to: { path: '^apps/mobile/lib/api/call\\.ts$' },
    },
    {
      name: 'web-twins-are-in-lib-or-the-kit',
      severity: 'error',
      from: { path: '\\.web\\.tsx?$', pathNot: '^apps/mobile/(lib|screens/common)/' },
      to: {},
    },
    {
      name: 'modules-meet-through-services',
      severity: 'error',
      from: { path: '^apps/api/src/modules/([^/]+)/', pathNot: `\\.tables\\.ts$|${TESTS}` },
      to: {
        path: '^apps/api/src/modules/',
        pathNot: '/modules/$1/|\\.service\\.ts$|/imports/importer\\.ts$',
      },
    },
    {
      name: 'tables-know-only-tables',
      comment: 'A foreign key may name another module’s table.',
      severity: 'error',
      from: { path: '\\.tables\\.ts$' },
      to: { path: '\\.(service|routes)\\.ts$' },
    },
    {
      name: 'services-know-no-route',
      severity: 'error',
      from: { path: '^apps/api/src/modules/[^/]+/', pathNot: `\\.routes\\.ts$|${TESTS}` },
      to: { path: '\\.routes\\.ts$' },
    },
    {
      name: 'services-know-no-feature',
      severity: 'error',
      from: { path: '^apps/api/src/services/', pathNot: TESTS },
      to: { path: '^apps/api/src/modules/' },
    },
    {
      name: 'routes-call-services',
      severity: 'error',
      from: { path: '\\.routes\\.ts$' },
      to: { path: '\\.tables\\.ts$' },
    },
    {
      name: 'source-uses-no-test-code',
      severity: 'error',
      from: { pathNot: TESTS },
      to: { path: TESTS, pathNot: 'node_modules' },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['dynamic-import'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|\\.expo|node_modules)/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
