import type { Dismissal, RoomSnapshot } from '@icc/api';
import type { Block, FeedSource } from '@icc/domain';
import type { RoomState } from './state';

export type View = Dismissal | { snapshot: RoomSnapshot; board: Block | null };

type Person = RoomState['people'][number];

/** Works the room out once, and gives what each connection may see of it and send to it. */
export function viewsOf(room: RoomState | null): (userId: string, connectionId: string) => View {
  if (!room) return () => 'ended';
  const { roomName, floorId, pointer, board, people } = room;

  function sourcesOf({ id, role }: Person): FeedSource[] {
    if (role === 'teacher') return ['camera', 'screen'];
    return id === floorId ? ['voice'] : [];
  }

  const present = people.filter(({ isPresent, isRemoved }) => isPresent && !isRemoved);
  const sending = present.flatMap((person) =>
    (person.feeds ?? [])
      .filter(({ source }) => sourcesOf(person).includes(source))
      .map((feed) => ({ feed, senderId: person.id })),
  );
  const handPlaces = new Map(
    present.filter(({ hasHandUp }) => hasHandUp).map(({ id }, index) => [id, index + 1]),
  );
  const teachers = present.filter(({ role }) => role === 'teacher');
  const roster = people
    .filter(({ role }) => role === 'student')
    .map(({ id, displayName, isPresent, isRemoved }) => ({
      id,
      displayName,
      isPresent: isPresent && !isRemoved,
      isRemoved: Boolean(isRemoved),
      handPlace: handPlaces.get(id) ?? null,
      hasFloor: id === floorId,
      isSpeaking: sending.some(({ senderId }) => senderId === id),
    }));
  const byId = new Map(people.map((person) => [person.id, person]));

  return (userId, connectionId) => {
    const person = byId.get(userId);
    if (!person || person.isRemoved) return 'removed';
    if (person.connectionId !== connectionId) return 'elsewhere';

    const snapshot = {
      roomName,
      feeds: sending.filter(({ senderId }) => senderId !== userId).map(({ feed }) => feed),
      maySend: sourcesOf(person),
      teachers: teachers.map(({ displayName }) => displayName),
      handPlace: handPlaces.get(userId) ?? null,
      pointer,
      roster: person.role === 'teacher' ? roster : [],
    };
    return { snapshot, board };
  };
}
