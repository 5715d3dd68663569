-- A member has a row only once they have changed a setting.
create table alert_settings (
  member_id uuid primary key references members on delete cascade,
  messages boolean not null,
  requests boolean not null,
  matches boolean not null,
  reminders boolean not null,
  unread_email boolean not null,
  unread_email_sent_at timestamptz
);
