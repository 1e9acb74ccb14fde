-- Up Migration

CREATE TABLE hall (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  region text NOT NULL,
  address text NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  weekly_hours jsonb NOT NULL CHECK (jsonb_typeof(weekly_hours) = 'object'),
  closed_dates date[] NOT NULL DEFAULT '{}',
  special_hours jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(special_hours) = 'array'),
  last_admission_minutes integer NOT NULL DEFAULT 0 CHECK (last_admission_minutes >= 0),
  description text NOT NULL DEFAULT '',
  phone text,
  website_url text,
  search_text text NOT NULL GENERATED ALWAYS AS (to_search_text(name || ' ' || region)) STORED,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX hall_location_index ON hall USING gist (point(lng, lat));
CREATE INDEX hall_search_index ON hall USING gin (search_text gin_trgm_ops);
CREATE INDEX hall_name_index ON hall (name, id);

CREATE TABLE artist (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  bio text NOT NULL DEFAULT '',
  search_text text NOT NULL GENERATED ALWAYS AS (to_search_text(name)) STORED,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX artist_search_index ON artist USING gin (search_text gin_trgm_ops);
CREATE INDEX artist_name_index ON artist (name, id);

CREATE TABLE exhibition (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL CHECK (title <> ''),
  hall_id uuid NOT NULL REFERENCES hall,
  start_date date NOT NULL,
  end_date date NOT NULL,
  hours_override jsonb CHECK (jsonb_typeof(hours_override) = 'object'),
  extra_closed_dates date[] NOT NULL DEFAULT '{}',
  poster_url text,
  description text NOT NULL DEFAULT '',
  admission_text text,
  booking_url text,
  is_reservation_required boolean NOT NULL DEFAULT false,
  published boolean NOT NULL DEFAULT false,
  -- The first publication. NULL marks a draft; a withdrawn exhibition keeps its value.
  published_at timestamptz,
  -- get_exhibition_search_text() of this row, so that one index serves title, artists and hall.
  search_text text NOT NULL,
  -- get_artist_summaries() of this row. Joining the artists costs more than the rest of a read.
  artists json NOT NULL DEFAULT '[]',
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (end_date >= start_date),
  CHECK (published_at IS NOT NULL OR NOT published)
);
-- Most of a hall's exhibitions have ended, so end_date is the selective bound.
CREATE INDEX exhibition_hall_index ON exhibition (hall_id, end_date);
CREATE INDEX exhibition_search_index ON exhibition USING gin (search_text gin_trgm_ops);
CREATE INDEX exhibition_created_index ON exhibition (created_at, id);

CREATE TABLE exhibition_artist (
  exhibition_id uuid NOT NULL REFERENCES exhibition ON DELETE CASCADE,
  artist_id uuid NOT NULL REFERENCES artist,
  position integer NOT NULL,
  PRIMARY KEY (exhibition_id, artist_id)
);
CREATE INDEX exhibition_artist_artist_index ON exhibition_artist (artist_id);

CREATE FUNCTION get_exhibition_search_text(title text, hall_id uuid, artist_ids uuid[])
RETURNS text
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN to_search_text(concat_ws(
    ' ',
    title,
    (SELECT string_agg(name, ' ') FROM artist WHERE id = ANY (artist_ids)),
    (SELECT name FROM hall WHERE id = hall_id)
  ));
END
$$;

CREATE FUNCTION get_artist_summaries(artist_ids uuid[]) RETURNS json
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT coalesce(json_agg(json_build_object('id', id, 'name', name) ORDER BY position), '[]')
    FROM unnest(artist_ids) WITH ORDINALITY AS credit (id, position) JOIN artist USING (id)
  );
END
$$;

-- The published exhibitions that have not ended, so that the cost of a visitor's search does not
-- grow with the catalog's history. A trigger writes the rows, and an hourly job purges them.
CREATE TABLE searchable_exhibition (
  id uuid PRIMARY KEY REFERENCES exhibition ON DELETE CASCADE,
  hall_id uuid NOT NULL,
  end_date date NOT NULL,
  search_text text NOT NULL
);
CREATE INDEX searchable_exhibition_search_index
  ON searchable_exhibition USING gin (search_text gin_trgm_ops);

-- No hall's local date is more than two days behind the database's.
CREATE FUNCTION has_ended_everywhere(end_date date) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN end_date < current_date - 2;

CREATE FUNCTION update_searchable_exhibition() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM searchable_exhibition WHERE id = NEW.id;
  END IF;
  IF NEW.published AND NOT has_ended_everywhere(NEW.end_date) THEN
    INSERT INTO searchable_exhibition VALUES (NEW.id, NEW.hall_id, NEW.end_date, NEW.search_text);
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER update_searchable_exhibition AFTER INSERT OR UPDATE ON exhibition
  FOR EACH ROW EXECUTE FUNCTION update_searchable_exhibition();

CREATE TABLE district (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  label text NOT NULL CHECK (label <> ''),
  city text NOT NULL,
  center_lat double precision NOT NULL CHECK (center_lat BETWEEN -90 AND 90),
  center_lng double precision NOT NULL CHECK (center_lng BETWEEN -180 AND 180),
  zoom double precision NOT NULL,
  radius_meters integer NOT NULL DEFAULT 1000 CHECK (radius_meters > 0),
  search_text text NOT NULL GENERATED ALWAYS AS (to_search_text(label || ' ' || city)) STORED,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);

-- Down Migration

DROP TABLE district, searchable_exhibition, exhibition_artist, exhibition, artist, hall;
DROP FUNCTION update_searchable_exhibition, has_ended_everywhere;
DROP FUNCTION get_artist_summaries, get_exhibition_search_text;
