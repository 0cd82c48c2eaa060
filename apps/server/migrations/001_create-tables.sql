-- Up Migration

-- A deleted event is a tombstone: only id, admin_secret_hash and delete_after are set.
CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  admin_secret_hash bytea NOT NULL UNIQUE,
  delete_after date NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  name text,
  date date,
  list_open boolean,
  meals jsonb,
  venue text,
  reply_by_date date,
  reply_page_message text,
  version bigint,
  closed_at timestamptz,
  last_sequence_number bigint NOT NULL DEFAULT 0,
  CHECK (num_nonnulls(name, date, list_open, meals, version) = CASE WHEN deleted THEN 0 ELSE 5 END)
);

CREATE INDEX events_delete_after_index ON events (delete_after);
CREATE INDEX events_closed_at_index ON events (closed_at) WHERE closed_at IS NOT NULL;

-- A revoked invite is a tombstone: only token and event_id are set.
CREATE TABLE invites (
  token text COLLATE "C" PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  revoked boolean NOT NULL DEFAULT false,
  household_id uuid,
  label text,
  guests jsonb,
  max_party integer,
  version bigint,
  -- Counted here, because the reply row is deleted 14 days after the list closes.
  server_revision integer NOT NULL DEFAULT 0,
  UNIQUE (event_id, household_id),
  CHECK (
    num_nonnulls(household_id, label, guests, max_party, version)
      = CASE WHEN revoked THEN 0 ELSE 5 END
  )
);

CREATE TABLE replies (
  token text COLLATE "C" PRIMARY KEY REFERENCES invites ON DELETE CASCADE ON UPDATE CASCADE,
  -- A copy of invites.event_id, so that one index answers a poll.
  event_id uuid NOT NULL,
  sequence_number bigint NOT NULL,
  attending boolean NOT NULL,
  attendees jsonb NOT NULL,
  dietary text NOT NULL,
  note text NOT NULL,
  updated_at timestamptz NOT NULL,
  acknowledged_at timestamptz,
  UNIQUE (event_id, sequence_number)
);
