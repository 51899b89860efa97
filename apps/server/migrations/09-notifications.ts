export const notifications = /* sql */ `
-- It serves the students of its session's account, and goes when that session ends.
create table "pushToken" (
  token text primary key,
  "sessionId" uuid not null unique references session on delete cascade,
  platform text not null
);

-- When a student was last told of a thing, so that a run of changes to it sends one push.
create table notification (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null,
  "classId" uuid not null,
  kind text not null,
  "subjectId" uuid not null,
  "raisedAt" timestamptz not null default now(),
  unique ("userId", kind, "subjectId"),
  foreign key ("userId", "classId") references membership on delete cascade
);

-- A notification on its way to one device. It stays until its receipt has been read.
create table push (
  id uuid primary key default gen_random_uuid(),
  "batchId" uuid not null,
  "notificationId" uuid not null references notification on delete cascade,
  token text not null references "pushToken" on delete cascade,
  "expiresAt" timestamptz not null,
  "receiptId" text,
  "sentAt" timestamptz
);
create index on push ("batchId");
create index on push ("notificationId");
create index on push (token);
`;
