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
`;
