export const messages = /* sql */ `
create type message_kind as enum ('question', 'reply', 'announcement');

create table message (
  id uuid primary key,
  -- Drawn while the class is locked, so that within a class it follows the order of commits.
  position bigint generated always as identity,
  kind message_kind not null,
  "classId" uuid not null references class,
  -- Null for an announcement, which is stored once and read in every thread of its class.
  "studentId" uuid,
  "teacherId" uuid references "user" on delete set null,
  body text not null,
  voice jsonb,
  tag jsonb,
  "sentAt" timestamptz not null default clock_timestamp(),
  foreign key ("studentId", "classId") references membership on delete cascade,
  check ((kind = 'announcement') = ("studentId" is null))
);
create index on message ("studentId", "classId", position) where "studentId" is not null;
create index on message ("classId", position) where "studentId" is null;
create index on message ("teacherId") where "teacherId" is not null;

-- Each number is a message's position. A class's teachers share one inbox.
create table thread (
  "studentId" uuid,
  "classId" uuid,
  "lastMessage" bigint not null default 0,
  "lastQuestion" bigint not null default 0,
  "readByStudent" bigint not null default 0,
  "readByTeacher" bigint not null default 0,
  primary key ("studentId", "classId"),
  foreign key ("studentId", "classId") references membership on delete cascade
);
create index on thread ("classId");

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
