export const work = /* sql */ `
create type attempt_status as enum ('draft', 'autoMarked', 'awaitingReview', 'graded', 'handedBack');

create table submission (
  id uuid primary key,
  "userId" uuid not null,
  "classId" uuid not null,
  "lessonRevisionId" uuid references "lessonRevision",
  "homeworkId" uuid references homework,
  "homeworkRevisionId" uuid references "homeworkRevision",
  score smallint check (score between 0 and 100),
  "isFinal" boolean not null,
  "isSurplus" boolean not null,
  "afterClosing" boolean not null,
  "finishedAt" timestamptz not null,
  "receivedAt" timestamptz not null default now(),
  foreign key ("userId", "classId") references membership on delete cascade,
  constraint "submissionHasOneOwner" check (num_nonnulls("lessonRevisionId", "homeworkId") = 1),
  check (("homeworkId" is null) = ("homeworkRevisionId" is null))
);
create index on submission ("userId", "classId");
create unique index "oneHandInCounts" on submission ("homeworkId", "userId")
  where "homeworkId" is not null and not "isSurplus";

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
create index "reviewQueue" on attempt ("classId", "receivedAt", id) include ("exerciseRevisionId")
  where status = 'awaitingReview' and not "isReplaced";
create index "toMarkAgain" on attempt ("exerciseRevisionId") where earned < "outOf";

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

-- A row's content never changes. A new mark withdraws the old one, and an undo brings it back.
create table feedback (
  id uuid primary key,
  "attemptId" uuid not null references attempt on delete cascade,
  take integer not null,
  "studentId" uuid not null references "user" on delete cascade,
  "teacherId" uuid references "user" on delete set null,
  grade numeric(5, 2) check (grade >= 0),
  "isHandedBack" boolean not null,
  text text not null,
  voice jsonb,
  pins jsonb not null,
  "replacesId" uuid,
  "createdAt" timestamptz not null default now(),
  "seenAt" timestamptz,
  "withdrawnAt" timestamptz,
  check (grade is null or not "isHandedBack")
);
create unique index on feedback ("attemptId", take) where "withdrawnAt" is null;
create index on feedback ("attemptId");
create index on feedback ("studentId", "createdAt", id);
create index "feedbackOnHome" on feedback ("studentId", "createdAt")
  where "seenAt" is null or "isHandedBack";
create index on feedback ("teacherId");

-- An attempt holds its latest take. Each redo sets one aside here, under the redo's id.
create table "pastTake" (
  id uuid primary key,
  "attemptId" uuid not null references attempt on delete cascade,
  take integer not null,
  answer jsonb,
  "recordingIds" uuid[],
  -- The redo itself, where another phone's had arrived first.
  "isSurplus" boolean not null
);
create index on "pastTake" ("attemptId");
create index on "pastTake" using gin ("recordingIds") with (fastupdate = off) where "recordingIds" is not null;

create table "savedCorrection" (
  id uuid primary key,
  "teacherId" uuid not null references "user" on delete cascade,
  correction jsonb not null,
  "voiceId" uuid generated always as ((correction #>> '{voice,mediaId}')::uuid) stored
    references media,
  "createdAt" timestamptz not null default now()
);
create index on "savedCorrection" ("teacherId");
create index on "savedCorrection" ("voiceId");

create table "acceptedAnswer" (
  "exerciseRevisionId" uuid references "exerciseRevision",
  position integer generated always as identity,
  "partId" text not null,
  text text not null,
  -- The revision's key, widened by this answer and those accepted before it.
  key jsonb not null,
  "teacherId" uuid references "user" on delete set null,
  primary key ("exerciseRevisionId", position)
);
create index on "acceptedAnswer" ("teacherId");
`;
