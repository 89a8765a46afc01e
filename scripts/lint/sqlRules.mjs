const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DELETED_ROW_CONDITION = {
  selector: 'TemplateElement[value.raw=/deletedAt is null/i]',
  message: 'Call excludeDeleted.',
};

const SQL_IMPORT = {
  selector: 'ImportDeclaration[source.value="sql-template-tag"]',
  message: "SQL belongs in src/database or a feature's queries directory.",
};

const WATERMELON_INTERNALS = [
  'ImportDeclaration[importKind="value"][source.value=/watermelondb(?!.react)/]',
  'TemplateElement[value.raw=/\\b(_status|_changed|local_storage)\\b/]',
  'MemberExpression[property.name=/^(_raw|_setRaw|unsafe[A-Z]\\w*)$/]',
].map(selector => ({
  selector,
  message: "WatermelonDB's internals belong in src/database.",
}));

function restrictSyntax(files, restrictions) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-syntax': ['error', ...restrictions]},
  };
}

/** A later entry replaces an earlier one for the files that both match. */
export const SQL_RULES = [
  restrictSyntax(
    ['src/**'],
    [DELETED_ROW_CONDITION, SQL_IMPORT, ...WATERMELON_INTERNALS],
  ),
  restrictSyntax(
    ['src/features/*/queries/**'],
    [DELETED_ROW_CONDITION, ...WATERMELON_INTERNALS],
  ),
  restrictSyntax(['src/database/**'], [DELETED_ROW_CONDITION]),
  {
    files: [
      'src/database/selectRows.ts',
      'src/platform/native/createNativeDatabaseAdapter.ts',
    ],
    rules: {'no-restricted-syntax': 'off'},
  },
];
