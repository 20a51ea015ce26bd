const RECORD_FIRST_CHANGE_SQL = `
  INSERT INTO settings VALUES ('firstChangeSinceBackupAt', json_quote(new.updated_at))
  ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value = 'null';`

/** Every write to a project sets its `updated_at`, so these triggers observe all changes. */
export const BACKUP_TRIGGERS_SQL = `
CREATE TRIGGER record_first_change_on_insert AFTER INSERT ON projects
BEGIN ${RECORD_FIRST_CHANGE_SQL}
END;

CREATE TRIGGER record_first_change_on_update AFTER UPDATE OF updated_at ON projects
BEGIN ${RECORD_FIRST_CHANGE_SQL}
END;
`
