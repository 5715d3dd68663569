-- An organiser's own PayPal keys. The secret is sealed.
create table paypal_accounts (
  id uuid primary key,
  organiser_id uuid not null unique references members on delete cascade,
  client_id text not null,
  secret bytea not null,
  connected_at timestamptz not null
);

-- Money that the operator collected for an organiser, and has passed on.
create table payouts (
  id uuid primary key,
  organiser_id uuid not null references members on delete cascade,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  paid_at timestamptz not null
);
create index on payouts (organiser_id);
