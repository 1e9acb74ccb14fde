-- Up Migration

-- One row per name of a bundled country, region, city, district or street.
CREATE TABLE gazetteer_entry (
  name_key text COLLATE "C" NOT NULL,
  kind text NOT NULL CHECK (kind IN ('country', 'region', 'city', 'district', 'street')),
  -- The containing areas and the entry itself, such as KR/11/Seoul/Jongno-gu.
  area_path text NOT NULL,
  label text NOT NULL,
  lat double precision,
  lng double precision,
  is_major boolean NOT NULL,
  CHECK (kind IN ('country', 'region') OR num_nonnulls(lat, lng) = 2)
);
CREATE INDEX gazetteer_entry_name_index ON gazetteer_entry (name_key);
CREATE INDEX gazetteer_entry_similarity_index ON gazetteer_entry USING gin (name_key gin_trgm_ops)
  WHERE kind IN ('district', 'street');

-- Identifies the data in gazetteer_entry, so that an unchanged gazetteer is not loaded again.
CREATE TABLE gazetteer_version (checksum text PRIMARY KEY);

-- House numbers from OpenAddresses files.
CREATE TABLE gazetteer_address (
  street_key text COLLATE "C" NOT NULL,
  house_number text NOT NULL,
  label text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  -- About 1 km wide. It separates towns that share a street name; many files have no city.
  grid_cell integer NOT NULL,
  PRIMARY KEY (street_key, house_number, grid_cell)
);

CREATE INDEX hall_address_index ON hall USING gin (normalize_search_text(address) gin_trgm_ops)
  WHERE lat IS NOT NULL;

-- Down Migration

DROP INDEX hall_address_index;
DROP TABLE gazetteer_address, gazetteer_version, gazetteer_entry;
