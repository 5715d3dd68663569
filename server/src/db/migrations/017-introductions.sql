-- A scanned code: for a short while the viewer may see the person's card and send them a request.
create table introductions (
  viewer_id uuid references members on delete cascade,
  person_id uuid references members on delete cascade,
  expires_at timestamptz not null,
  primary key (viewer_id, person_id)
);
create index on introductions (person_id);
