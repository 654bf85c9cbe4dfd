const DEVICE_LIBRARIES = [
  '@op-engineering/op-sqlite',
  '@react-native-community/netinfo',
  'expo-clipboard',
  'expo-haptics',
  'expo-iap',
  'expo-localization',
  'expo-secure-store',
  'expo-speech',
  'expo-speech-recognition',
  'react-native-notify-kit',
];

const MOBILE = '^apps/mobile/src';

/** Forbids production modules that match `fromPath` to depend on `to`. Tests may import anything. */
function forbidImport(name, fromPath, to, exemptPaths = []) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: ['(^|/)test/', ...exemptPaths] }, to };
}

export default {
  forbidden: [
    forbidImport('no-cycles', '', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbidImport('source-imports-no-tests', '', { path: '(^|/)test/', pathNot: 'node_modules' }),
    forbidImport('packages-import-down', '^packages/', { path: '^(apps|dev|tools)/' }),
    forbidImport('apps-import-down', '^apps/([^/]+)/', { path: '^(apps|dev|tools)/', pathNot: '^apps/$1/' }),
    forbidImport('dev-imports-down', '^dev/', { path: '^tools/' }),
    forbidImport('domain-imports-down', '^packages/domain/', { path: '^packages/(engine|catalog)/' }),
    forbidImport('engine-imports-down', '^packages/engine/', { path: '^packages/catalog/' }),
    forbidImport('packages-do-no-io', '^packages/[^/]+/src/', { dependencyTypes: ['core'] }),
    forbidImport(
      'phone-has-no-engine-or-personas',
      '^(apps/mobile/index|packages/catalog/src/public)\\.ts$',
      {
        path: '^packages/(engine/|catalog/src/(personas|scenarios/))',
        pathNot: '/card\\.ts$',
        reachable: true,
      },
    ),
    forbidImport('features-are-independent', `${MOBILE}/features/([^/]+)/`, {
      path: `${MOBILE}/features/`,
      pathNot: `${MOBILE}/features/$1/`,
    }),
    forbidImport('shared-code-imports-no-feature', `${MOBILE}/(api|components|services|storage)/`, {
      path: `${MOBILE}/features/`,
    }),
    forbidImport('only-route-types-are-shared', `${MOBILE}/(api|components|features|services|storage)/`, {
      path: `${MOBILE}/navigation/`,
      pathNot: '/routes\\.ts$',
    }),
    forbidImport('ui-is-generic', `${MOBILE}/ui/`, {
      path: [MOBILE, '^packages/'],
      pathNot: `${MOBILE}/ui/`,
    }),
    forbidImport(
      'only-adapters-import-device-libraries',
      MOBILE,
      { path: `node_modules/(${DEVICE_LIBRARIES.join('|')})/` },
      [`${MOBILE}/services/.*native[A-Z]\\w+\\.ts$`],
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|ios|android|public)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
