/**
 * The script at index N upgrades schema version N to N + 1. A released script is never edited.
 * Tables are STRICT because expo-sqlite on iOS binds every number as REAL.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE meta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_auto_backup_at TEXT,
    last_export_at TEXT,
    reminder_deferred_at TEXT
  ) STRICT;
  INSERT INTO meta (id) VALUES (1);

  CREATE TABLE projects (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    week_start_day INTEGER NOT NULL CHECK (week_start_day BETWEEN 0 AND 6),
    week_start_hour INTEGER NOT NULL CHECK (week_start_hour BETWEEN 0 AND 23),
    weekend_days TEXT NOT NULL,
    currency_code TEXT NOT NULL,
    created_at TEXT NOT NULL,
    sort_order INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE stats (
    id INTEGER PRIMARY KEY,
    project_id INTEGER NOT NULL REFERENCES projects ON DELETE CASCADE,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('count', 'money')),
    decimals INTEGER NOT NULL CHECK (decimals BETWEEN 0 AND 2),
    quota_kind TEXT NOT NULL CHECK (quota_kind IN ('minimum', 'maximum')),
    color TEXT NOT NULL,
    position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 3),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    -- The sum of the stat's absolute amounts. Its limit keeps all arithmetic in safe integers.
    volume_cents INTEGER NOT NULL DEFAULT 0 CONSTRAINT stat_volume_limit CHECK (volume_cents <= 1e15)
  ) STRICT;
  CREATE INDEX stats_by_project ON stats (project_id);

  CREATE TABLE weeks (
    id INTEGER PRIMARY KEY,
    project_id INTEGER NOT NULL REFERENCES projects ON DELETE CASCADE,
    starts_at TEXT NOT NULL,
    ends_at TEXT NOT NULL CHECK (ends_at > starts_at),
    weekend_days TEXT NOT NULL,
    setup_done INTEGER NOT NULL CHECK (setup_done IN (0, 1)),
    UNIQUE (project_id, starts_at)
  ) STRICT;

  CREATE TABLE quotas (
    week_id INTEGER NOT NULL REFERENCES weeks ON DELETE CASCADE,
    stat_id INTEGER NOT NULL REFERENCES stats ON DELETE CASCADE,
    target TEXT,
    target_cents INTEGER AS (CAST(replace(target, '.', '') AS INTEGER)) STORED,
    PRIMARY KEY (week_id, stat_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE entries (
    id INTEGER PRIMARY KEY,
    stat_id INTEGER NOT NULL REFERENCES stats ON DELETE CASCADE,
    week_id INTEGER NOT NULL REFERENCES weeks ON DELETE CASCADE,
    amount TEXT NOT NULL,
    amount_cents INTEGER AS (CAST(replace(amount, '.', '') AS INTEGER)) STORED,
    at TEXT NOT NULL,
    note TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX entries_by_week ON entries (week_id, stat_id, at, amount_cents);
  CREATE INDEX entries_by_creation ON entries (created_at);

  CREATE TRIGGER add_volume AFTER INSERT ON entries BEGIN
    UPDATE stats SET volume_cents = volume_cents + abs(NEW.amount_cents) WHERE id = NEW.stat_id;
  END;
  CREATE TRIGGER subtract_volume AFTER DELETE ON entries BEGIN
    UPDATE stats SET volume_cents = volume_cents - abs(OLD.amount_cents) WHERE id = OLD.stat_id;
  END;
  CREATE TRIGGER update_volume AFTER UPDATE ON entries BEGIN
    UPDATE stats SET volume_cents = volume_cents - abs(OLD.amount_cents) WHERE id = OLD.stat_id;
    UPDATE stats SET volume_cents = volume_cents + abs(NEW.amount_cents) WHERE id = NEW.stat_id;
  END;
  `,
];
