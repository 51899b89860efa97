import { liveRoomProvider } from '../stand-ins/live-room-provider';

/** The console draws another's picture only when a class has two teachers. */
export const provider = liveRoomProvider(({ feed }) => (
  <div style={{ display: 'grid', placeItems: 'center', height: '100%' }}>
    A colleague's {feed.source}
  </div>
));
