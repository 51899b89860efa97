export const classes = /* sql */ `
create type membership_status as enum ('active', 'left', 'removed');

create table class (
  id uuid primary key default gen_random_uuid(),
  "courseId" uuid not null references course,
  name text not null,
  "hasHifz" boolean not null default false,
  -- When memorisation was last turned off.
  "hifzEndedAt" timestamptz,
  "createdAt" timestamptz not null default now(),
  -- From then on its students can only read.
  "archivedAt" timestamptz
);
create index on class ("courseId");

create table "classTeacher" (
  "classId" uuid references class on delete cascade,
  "teacherId" uuid references "user" on delete cascade,
  primary key ("classId", "teacherId")
);
create index on "classTeacher" ("teacherId");

-- Revoked codes stay, so that none is ever issued again.
create table "classCode" (
  code text primary key,
  "classId" uuid not null references class,
  "revokedAt" timestamptz
);
create unique index on "classCode" ("classId") where "revokedAt" is null;

create table membership (
  "userId" uuid references "user" on delete cascade,
  "classId" uuid references class,
  status membership_status not null default 'active',
  "joinedAt" timestamptz not null default now(),
  "endedAt" timestamptz,
  -- From each leaving to the return that followed it.
  away tstzmultirange not null default '{}',
  -- They had left already when a teacher removed them.
  "hadLeft" boolean not null default false,
  primary key ("userId", "classId"),
  check ((status = 'active') = ("endedAt" is null))
);
create index on membership ("classId");

-- What the teachers say of a student on the term's report.
create table remark (
  "studentId" uuid,
  "classId" uuid,
  text text not null,
  version uuid not null,
  primary key ("studentId", "classId"),
  foreign key ("studentId", "classId") references membership on delete cascade
);

-- Who was sent a teacher's voice note: one member, or with no student, the whole class.
create table "voiceNoteRecipient" (
  "mediaId" uuid not null references media on delete cascade,
  "classId" uuid not null references class,
  "studentId" uuid,
  -- The feedback or hearing that it came with, if any.
  "markId" uuid,
  foreign key ("studentId", "classId") references membership on delete cascade
);
create unique index on "voiceNoteRecipient" ("mediaId", "classId", coalesce("markId", "studentId", "classId"));
create index on "voiceNoteRecipient" ("studentId");

-- Who was set a homework. A withdrawn row stays, so that work done offline is still taken.
create table assignment (
  "homeworkId" uuid not null references homework,
  "classId" uuid not null references class,
  -- Null for the whole class, including those who join later.
  "studentId" uuid,
  "assignedAt" timestamptz not null default now(),
  "remindedAt" timestamptz,
  "withdrawnAt" timestamptz,
  foreign key ("studentId", "classId") references membership on delete cascade,
  unique nulls not distinct ("homeworkId", "classId", "studentId")
);
create index on assignment ("classId", "studentId");

create type live_status as enum ('scheduled', 'open', 'ended');
create type attendance_mark as enum ('present', 'late', 'absent', 'excused');

-- A class held in a room is one that has ended without ever being opened.
create table "liveSession" (
  id uuid primary key default gen_random_uuid(),
  "classId" uuid not null references class on delete cascade,
  "seriesId" uuid not null default gen_random_uuid(),
  "roomName" uuid not null default gen_random_uuid(),
  title text not null default '',
  status live_status not null default 'scheduled',
  "startsAt" timestamptz not null default now(),
  minutes integer not null default 60,
  "openedAt" timestamptz,
  "endedAt" timestamptz,
  "floorId" uuid references "user" on delete set null,
  board jsonb,
  "boardId" text generated always as (board ->> 'id') stored,
  pointer jsonb,
  check ((status = 'ended') = ("endedAt" is not null)),
  check (status <> 'open' or "openedAt" is not null)
);
create index on "liveSession" ("classId", "startsAt");
create index on "liveSession" ("floorId") where "floorId" is not null;
create unique index on "liveSession" ("classId") where status = 'open';
create unique index on "liveSession" ("classId", "startsAt") where status = 'scheduled';

create table participant (
  "sessionId" uuid references "liveSession" on delete cascade,
  "userId" uuid references "user" on delete cascade,
  -- A person has one connection: that of the newest ticket they have used.
  "connectionId" uuid unique,
  "ticketAt" timestamptz,
  feeds jsonb not null default '[]',
  "handRaisedAt" timestamptz,
  "isRemoved" boolean not null default false,
  "joinedAt" timestamptz,
  "seenAt" timestamptz,
  seconds float8 not null default 0,
  -- The teacher's word, which stands over what was recorded.
  mark attendance_mark,
  primary key ("sessionId", "userId")
);
create index on participant ("userId");
`;
