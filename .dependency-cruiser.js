/** Each layer and the layers that it may import. */
const LAYER_IMPORTS = {
  core: [],
  domain: ["core"],
  i18n: ["core", "domain"],
  infrastructure: ["core", "domain"],
  "design-system": ["core"],
  components: ["core", "domain", "i18n", "design-system"],
  composition: ["core", "domain", "i18n", "infrastructure"],
  screens: [
    "core",
    "domain",
    "i18n",
    "design-system",
    "components",
    "composition",
  ],
  app: [
    "core",
    "domain",
    "i18n",
    "design-system",
    "components",
    "composition",
    "screens",
  ],
};

const TOOLING_DIRECTORIES = ["dev", "test", "e2e", "benchmarks", "scripts"];
const ALL_DIRECTORIES = [...Object.keys(LAYER_IMPORTS), ...TOOLING_DIRECTORIES];
const PURE_LIBRARIES = [
  "@noble/curves",
  "async-mutex",
  "base-64",
  "geolib",
  "nanoevents",
  "yup",
  "zustand/(esm/)?vanilla",
];

/** The one adapter that is a component. It shares its props, markers and colours with the UI. */
const MAP_ADAPTER = "^infrastructure/maps/";

const layerRules = Object.entries(LAYER_IMPORTS).map(([layer, allowed]) => {
  const forbidden = ALL_DIRECTORIES.filter(
    (directory) => directory !== layer && !allowed.includes(directory),
  );
  return {
    name: `${layer}-imports`,
    severity: "error",
    from: { path: `^${layer}/`, pathNot: ["__tests__", MAP_ADAPTER] },
    to: { path: `^(${forbidden.join("|")})/` },
  };
});

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: "map-adapter-imports",
      severity: "error",
      from: { path: MAP_ADAPTER, pathNot: "__tests__" },
      to: {
        path: `^(${ALL_DIRECTORIES.join("|")})/`,
        pathNot: [
          MAP_ADAPTER,
          "^(core|domain)/",
          "^components/locate/(car-map|map-markers)\\.",
          "^design-system/tokens\\.",
        ],
      },
    },
    {
      name: "phone-entry-imports",
      severity: "error",
      from: { path: "^index\\.ts$" },
      to: { path: `^(${TOOLING_DIRECTORIES.join("|")})/` },
    },
    {
      name: "pure-domain",
      severity: "error",
      from: { path: "^(core|domain)/", pathNot: "__tests__" },
      to: {
        pathNot: [
          "^(core|domain)/",
          `^node_modules/(${PURE_LIBRARIES.join("|")})`,
        ],
      },
    },
    {
      name: "design-system-barrel",
      severity: "error",
      from: { pathNot: "^design-system/" },
      to: { path: "^design-system/(atoms|hooks|molecules|overlay)/" },
    },
    {
      name: "no-circular",
      severity: "error",
      from: {},
      to: { circular: true },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(dist|android|ios|test-results|\\.expo|dev/\\.expo)/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["react-native", "import", "require", "default"],
    },
  },
};
