-- The seat counters. They change only under a lock on the event's row.
alter table ticket_types
  add sold integer not null default 0,
  add held integer not null default 0,
  add constraint within_quantity check (sold >= 0 and held >= 0 and sold + held <= quantity);

alter table events
  add seats_taken integer not null default 0,
  add constraint within_capacity check (seats_taken between 0 and capacity);

create table orders (
  id uuid primary key,
  event_id uuid not null references events,
  buyer_id uuid references members on delete set null,
  holder_name text,
  -- Each line keeps the name and price that it was sold at: {ticketTypeId, name, priceMinor, qty}.
  lines jsonb not null,
  total_minor integer not null check (total_minor > 0),
  currency text not null,
  status text not null default 'held' check (status in ('held', 'paid', 'failed', 'expired', 'refunded')),
  created_at timestamptz not null,
  held_until timestamptz not null,
  paid_at timestamptz,

  payee text not null check (payee in ('organiser', 'operator')),
  account_id uuid references paypal_accounts on delete set null,
  paypal_order_id text,
  approve_url text,

  payment_state text not null default 'unpaid'
    check (payment_state in ('unpaid', 'capturing', 'pending', 'declined', 'captured')),
  capture_request_id uuid,
  capture_attempt_count integer not null default 0,
  capture_attempted_at timestamptz,
  capture_id text,

  refund_state text check (refund_state in ('pending', 'refused', 'refunded')),
  refund_reason text check (refund_reason in ('late', 'wrong_amount', 'cancelled', 'organiser', 'at_paypal')),
  refund_request_id uuid,
  refund_id text,
  refunded_minor integer not null default 0,

  -- The reconciliation schedule. check_at is null once the order is settled.
  check_at timestamptz,
  check_count integer not null default 0,

  constraint paid_means_captured check (status not in ('paid', 'refunded') or payment_state = 'captured')
);
create index on orders (event_id);
create index on orders (buyer_id, created_at);
create index on orders (account_id) where account_id is not null;
create index on orders (event_id, held_until) where status = 'held';
create index on orders (check_at) where check_at is not null;
create unique index one_hold on orders (buyer_id, event_id) where status = 'held';
create unique index on orders (paypal_order_id) where paypal_order_id is not null;
create unique index on orders (capture_id) where capture_id is not null;

create table tickets (
  id uuid primary key,
  order_id uuid references orders,
  event_id uuid not null references events on delete cascade,
  ticket_type_id uuid not null references ticket_types deferrable initially deferred,
  holder_id uuid not null references members on delete cascade,
  holder_name text,
  code text not null unique,
  reference text not null,
  status text not null default 'valid' check (status in ('valid', 'checked_in', 'cancelled')),
  checked_in_at timestamptz,
  created_at timestamptz(3) not null,
  unique (event_id, reference)
);
create index on tickets (holder_id, event_id);
create index on tickets (ticket_type_id);
create index on tickets (order_id) where order_id is not null;
create unique index one_rsvp on tickets (holder_id, event_id) where order_id is null and status <> 'cancelled';
