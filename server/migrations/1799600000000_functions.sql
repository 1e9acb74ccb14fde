-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Folds case, accents and punctuation. Each Hangul, kana or Han character becomes a word of its
-- own: pg_trgm indexes word prefixes of any length, so one or two such characters are then found
-- through the index anywhere in a name, however the name is spaced.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(
  regexp_replace(
    replace(lower(unaccent('unaccent'::regdictionary, normalize(input, NFKC))), '''', ''),
    '[\uAC00-\uD7A3\u3040-\u30FF\u4E00-\u9FFF]', ' \& ', 'g'
  ),
  '[[:punct:][:space:]]+', ' ', 'g'
);

-- The stored form of searchable text, with a space around every word.
CREATE FUNCTION to_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN normalize_search_text(' ' || input || ' ');

-- A term shorter than a trigram matches word prefixes; a longer one matches anywhere.
CREATE FUNCTION to_search_pattern(term text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN '%' || normalize_search_text(CASE WHEN length(term) < 3 THEN ' ' || term ELSE term END) || '%';

CREATE FUNCTION get_local_date(time_zone text) RETURNS date
LANGUAGE sql STABLE PARALLEL SAFE
RETURN (now() AT TIME ZONE time_zone)::date;

-- The format of JavaScript's Date.toISOString(), for timestamps nested in JSON.
CREATE FUNCTION to_iso_string(input timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(input AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- updated_at is the version for optimistic locking, so it increases even within one millisecond.
CREATE FUNCTION get_next_updated_at(updated_at timestamptz) RETURNS timestamptz
LANGUAGE sql VOLATILE
RETURN greatest(clock_timestamp(), updated_at + interval '1 millisecond');

-- Down Migration

DROP FUNCTION get_next_updated_at, to_iso_string, get_local_date;
DROP FUNCTION to_search_pattern, to_search_text, normalize_search_text;
