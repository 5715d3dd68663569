-- A scanned code: until `expires_at`, `viewer_id` may read the map face of `person_id` and send them a request.
create table introductions (
  viewer_id uuid references members on delete cascade,
  person_id uuid references members on delete cascade,
  expires_at timestamptz not null,
  primary key (viewer_id, person_id)
);
create index on introductions (person_id);
