/**
 * Returns SQL for a LIKE pattern that matches any `searchable` text containing the SQL expression `termSql`.
 * Wildcards are escaped after `searchable`, which converts their full-width forms to the ASCII ones.
 */
export const buildContainsPattern = (termSql) =>
  String.raw`'%' || regexp_replace(searchable(${termSql}), '[\\%_]', '\\\&', 'g') || '%'`;
