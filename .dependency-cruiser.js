const FRAMEWORK_PACKAGES = 'node_modules/(react|expo|@expo|@react-n)';
const DEVICE_PACKAGES =
  'node_modules/(expo-(audio|battery|brightness|crypto|device|file-system|haptics|keep-awake|' +
  'location|screen-orientation|sensors|sharing)|react-native-webview|@react-native-async-storage)/';
const LOGIC_DIRECTORIES = '^src/(estimation|airports|recording|utils)/';

module.exports = {
  forbidden: [
    {
      name: 'no-circular-import',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'no-unresolved-import',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true },
    },
    {
      name: 'no-tooling-in-production',
      severity: 'error',
      from: {},
      to: { path: '^(dev|e2e|scripts|test)/' },
    },
    {
      name: 'no-framework-in-logic',
      severity: 'error',
      from: { path: LOGIC_DIRECTORIES },
      to: { path: FRAMEWORK_PACKAGES },
    },
    {
      name: 'no-presentation-in-logic',
      severity: 'error',
      from: { path: LOGIC_DIRECTORIES },
      to: { path: '^src/(components|hooks|navigation|screens|theme)/' },
    },
    {
      name: 'device-packages-only-in-adapters',
      severity: 'error',
      from: { pathNot: '^src/services/expo/' },
      to: { path: DEVICE_PACKAGES },
    },
    {
      name: 'adapters-only-from-production-entry',
      severity: 'error',
      from: { pathNot: '^(index\\.ts$|src/services/expo/)' },
      to: { path: '^src/services/expo/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['react-native', 'module', 'main', 'types'],
    },
  },
};
