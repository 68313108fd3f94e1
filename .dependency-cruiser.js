/** A directory of `src/` may import its own layer and the layers after it. */
const LAYERS = [
  'app',
  'screens|overlay',
  'search',
  'tools',
  'features',
  'ui',
  'host|services',
  'game',
];

const ACTIVITY_BOUND_PACKAGES = [
  'expo-router',
  'expo-image',
  'react-native-screens',
  'react-native-safe-area-context',
  'react-native-inappbrowser-reborn',
  'react-native-reanimated',
  'react-native-gesture-handler',
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `layer-order-${layer.replace('|', '-')}`,
  severity: 'error',
  from: { path: `^src/(${layer})/` },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'no-runtime-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'adapters-only-from-entry-points',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/adapters/' },
      to: { path: '^src/adapters/' },
    },
    {
      name: 'adapters-below-ui',
      severity: 'error',
      from: { path: '^src/adapters/' },
      to: { path: '^src/(app|screens|overlay|search|tools|features|ui)/' },
    },
    {
      name: 'no-development-code-in-production',
      severity: 'error',
      from: {},
      to: { path: '^(dev|test|e2e|bench|scripts|server)/|node_modules/react-native-web/' },
    },
    {
      name: 'tools-are-independent',
      severity: 'error',
      from: { path: '^src/tools/([^/]+)/' },
      to: { path: '^src/tools/[^/]+/', pathNot: '^src/tools/$1/' },
    },
    {
      name: 'windows-need-no-activity',
      severity: 'error',
      from: { path: '^src/overlay/OverlayWindowRoot' },
      to: {
        path: `^src/screens/|node_modules/(${ACTIVITY_BOUND_PACKAGES.join('|')})/`,
        reachable: true,
      },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^content/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
