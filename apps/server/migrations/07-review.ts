export const review = /* sql */ `
create index "reviewQueue" on attempt ("classId", "receivedAt", id) include ("exerciseRevisionId")
  where status = 'awaitingReview' and not "isReplaced";
create index "toMarkAgain" on attempt ("exerciseRevisionId") where earned < "outOf";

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
