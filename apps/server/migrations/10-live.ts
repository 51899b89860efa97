export const live = /* sql */ `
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
