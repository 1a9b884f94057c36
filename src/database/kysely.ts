// Metro rejects a dynamic import() in Kysely's ES build, so require() selects the CommonJS build.
// Every other file imports Kysely's values from here, and only its types from the package.
const kysely: typeof import('kysely') = require('kysely');

export const {CompiledQuery, Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler, sql} =
  kysely;
