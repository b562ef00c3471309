/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/core/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/core/api/generated.ts',
  exportName: 'api',
  hooks: {queries: true, lazyQueries: true, mutations: true},
  tag: true,
  encodePathParams: true,
  useUnknown: true,
  prettierConfigFile: '.prettierrc.js',
};
