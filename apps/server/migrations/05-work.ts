export const work = /* sql */ `
create type attempt_status as enum ('draft', 'autoMarked', 'awaitingReview', 'graded', 'handedBack');

create table submission (
  id uuid primary key,
  "userId" uuid not null,
  "classId" uuid not null,
  "lessonRevisionId" uuid references "lessonRevision",
  score smallint check (score between 0 and 100),
  "isFinal" boolean not null,
  "isSurplus" boolean not null,
  "afterClosing" boolean not null,
  "finishedAt" timestamptz not null,
  "receivedAt" timestamptz not null default now(),
  foreign key ("userId", "classId") references membership on delete cascade
);
create index on submission ("userId", "classId");

create table attempt (
  -- It starts with the time, so a test's answers share one page of the index instead of twenty.
  id uuid primary key default overlay(
    gen_random_uuid()::text placing to_hex(date_part('epoch', now())::bigint) from 1
  )::uuid,
  "userId" uuid not null,
  "classId" uuid not null,
  -- No foreign keys: checking these two for every answer was a third of the cost of storing a test.
  -- A revision or a submission is only ever deleted with its student, who takes their attempts along.
  "exerciseRevisionId" uuid not null,
  "submissionId" uuid,
  take integer not null default 1,
  -- The student has since practised this exercise again.
  "isReplaced" boolean not null default false,
  answer jsonb,
  -- No foreign key, as the attempt arrives before its file.
  "recordingIds" uuid[],
  status attempt_status not null,
  -- The automatic mark is the exact fraction earned / outOf. A teacher's grade stands above it.
  earned integer,
  "outOf" integer,
  parts jsonb not null,
  grade numeric(5, 2) check (grade >= 0),
  "afterClosing" boolean not null,
  "finishedAt" timestamptz not null,
  "receivedAt" timestamptz not null default now(),
  foreign key ("userId", "classId") references membership on delete cascade
);
create index on attempt ("userId", "exerciseRevisionId");
create index on attempt ("submissionId") where "submissionId" is not null;
create index on attempt using gin ("recordingIds") with (fastupdate = off) where "recordingIds" is not null;

-- It names no class, so progress and tries follow a student to another class of the course.
create table progress (
  "userId" uuid references "user" on delete cascade,
  "lessonId" uuid references lesson,
  sittings integer not null default 0,
  "extraTries" integer not null default 0,
  -- The latest sitting that counts. Its score is repeated here for the teacher's table.
  "submissionId" uuid references submission on delete set null,
  score smallint,
  "isFinal" boolean not null default true,
  "startedAt" timestamptz not null default now(),
  "completedAt" timestamptz,
  "viewedBlockIds" uuid[] not null default '{}',
  primary key ("userId", "lessonId")
);
create index on progress ("lessonId");
create index on progress ("submissionId") where "submissionId" is not null;
`;
