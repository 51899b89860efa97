import { useParams } from 'react-router';

/** An id from the page's address. The server refuses one that names nothing. */
export const useRouteId = (name: `${string}Id`): string => useParams()[name] ?? '';
