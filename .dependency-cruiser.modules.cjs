// A run of its own, since folders are judged by all of their files: here tests, foreign keys and
// the list of modules are left out.
module.exports = {
  forbidden: [
    {
      name: 'no-cycles-between-modules',
      severity: 'error',
      scope: 'folder',
      from: { path: '^apps/api/src/modules/[^/]+$' },
      to: { circular: true },
    },
  ],
  options: {
    includeOnly: '^apps/api/src/modules/[^/]+/',
    exclude: { path: '\\.test\\.ts$|/testing/|\\.tables\\.ts$' },
    tsPreCompilationDeps: true,
  },
};
