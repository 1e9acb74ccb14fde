-- Up Migration

CREATE TABLE app_user (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(btrim(email))),
  display_name text NOT NULL,
  is_editor boolean NOT NULL DEFAULT false,
  notify_new boolean NOT NULL DEFAULT true,
  last_home_visit_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- One row per address. The daily counters outlive each code, so a new code does not reset them.
CREATE TABLE sign_in_code (
  email text PRIMARY KEY,
  code_hash bytea,
  sent_at timestamptz,
  attempt_count integer NOT NULL DEFAULT 0,
  day_started_at timestamptz NOT NULL DEFAULT now(),
  daily_send_count integer NOT NULL DEFAULT 0,
  daily_failure_count integer NOT NULL DEFAULT 0
);

CREATE TABLE session (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX session_user_index ON session (user_id);

CREATE TABLE push_registration (
  user_id uuid PRIMARY KEY REFERENCES app_user ON DELETE CASCADE,
  session_id uuid NOT NULL UNIQUE REFERENCES session ON DELETE CASCADE,
  token text NOT NULL,
  -- A hash index, because a token can exceed the size limit of a B-tree entry.
  EXCLUDE USING hash (token WITH =)
);

-- Down Migration

DROP TABLE push_registration, session, sign_in_code, app_user;
