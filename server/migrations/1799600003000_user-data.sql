-- Up Migration

CREATE TABLE saved_exhibition (
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  exhibition_id uuid NOT NULL REFERENCES exhibition,
  saved_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  visited_at timestamptz,
  PRIMARY KEY (user_id, exhibition_id)
);

CREATE TABLE follow (
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  artist_id uuid REFERENCES artist,
  hall_id uuid REFERENCES hall,
  target_type text NOT NULL
    GENERATED ALWAYS AS (CASE WHEN artist_id IS NULL THEN 'hall' ELSE 'artist' END) STORED,
  target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(artist_id, hall_id)) STORED,
  followed_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  last_seen_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (user_id, target_type, target_id),
  CHECK (num_nonnulls(artist_id, hall_id) = 1)
);
CREATE INDEX follow_target_index ON follow (target_id);

-- The primary key guarantees one item, and so at most one push, per user and exhibition.
CREATE TABLE feed_item (
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  exhibition_id uuid NOT NULL REFERENCES exhibition,
  reason text NOT NULL CHECK (reason IN ('artist', 'hall')),
  target_id uuid NOT NULL,
  published_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  is_read boolean NOT NULL DEFAULT false,
  -- Set while a push is pending. Jobs refer to a batch, so their payloads hold no personal data.
  push_batch_index integer,
  PRIMARY KEY (user_id, exhibition_id)
);
CREATE INDEX feed_item_pending_push_index ON feed_item (exhibition_id, push_batch_index)
  WHERE push_batch_index IS NOT NULL;

CREATE TABLE route (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  name text NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  date date NOT NULL,
  start_time time NOT NULL,
  start_point jsonb NOT NULL,
  visit_minutes integer NOT NULL CHECK (visit_minutes BETWEEN 15 AND 180),
  exhibition_ids uuid[] NOT NULL CHECK (cardinality(exhibition_ids) BETWEEN 1 AND 10),
  stop_options jsonb NOT NULL DEFAULT '[]',
  finish_time time,
  break_options jsonb,
  -- The itinerary as it was computed when the route was saved.
  stops jsonb NOT NULL,
  total_minutes integer NOT NULL CHECK (total_minutes >= 0),
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX route_user_index ON route (user_id, created_at);

-- Down Migration

DROP TABLE route, feed_item, follow, saved_exhibition;
