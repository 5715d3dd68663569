create table members (
  id uuid primary key,
  email text unique,
  phone text unique,
  handle text not null unique,
  display_name text,
  bio text,
  photo_id uuid,
  here_for text,
  visibility jsonb not null default '{}',
  on_map boolean not null default false,
  on_map_until timestamptz,
  broadcast_links boolean not null default false,
  broadcast_until timestamptz,
  rough_position boolean not null default false,
  hide_on_sign_in boolean not null default false,
  early_user boolean not null default false,
  moderator boolean not null default false,
  suspended_at timestamptz,
  created_at timestamptz not null,
  constraint one_contact check (num_nonnulls(email, phone) = 1)
);
create index on members (photo_id) where photo_id is not null;
create index on members (on_map_until) where on_map_until is not null;
create index on members (broadcast_until) where broadcast_until is not null;

create table social_links (
  id uuid primary key,
  member_id uuid not null references members on delete cascade,
  platform text not null,
  url text not null,
  visible boolean not null,
  position smallint not null,
  unique (member_id, position)
);

create table images (
  id uuid primary key,
  owner_id uuid not null references members on delete cascade,
  address uuid not null unique,
  face text check (face in ('map', 'dating', 'promotion')),
  bytes bytea not null,
  created_at timestamptz not null
);
create index on images (owner_id);
create index on images (created_at) where face is null;
alter table images alter bytes set storage external;

alter table members add foreign key (photo_id) references images on delete set null;
