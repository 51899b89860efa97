import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useAccountKeeper, useUser, useUsers } from '../accounts/account-provider';

interface Destination {
  studentId: string | null;
  href: Href;
  /** The app has turned to the student, and is only waiting for their screens. */
  isUnderway: boolean;
}

const useDestination = create<Destination | null>(() => null);

/**
 * Opens a screen under one child, or with null, under whoever the family says. It waits through
 * a cold start, signing up or in, and a PIN.
 */
export const openAs = (studentId: string | null, href: Href) =>
  useDestination.setState({ studentId, href, isUnderway: false });

/** Turns to the child for whom a screen is waiting. */
export function useDeparture() {
  const destination = useDestination();
  const { switchTo } = useAccountKeeper();
  const users = useUsers();

  useEffect(() => {
    if (!destination || destination.isUnderway) return;
    const { studentId } = destination;
    const isOurs = studentId === null || users.some(({ id }) => id === studentId);
    if (isOurs) switchTo(studentId);
    useDestination.setState(isOurs ? { ...destination, isUnderway: true } : null);
  }, [destination, switchTo, users]);
}

/** Opens the waiting screen. A sibling who turned away from its PIN is not taken there. */
export function Arrival() {
  const destination = useDestination();
  const { id } = useUser();

  useEffect(() => {
    if (!destination?.isUnderway) return;
    useDestination.setState(null);
    if ((destination.studentId ?? id) === id) router.navigate(destination.href);
  }, [destination, id]);

  return null;
}

/** A join link is the one destination that names no child. */
export const useIsJoining = () => useDestination((destination) => destination?.studentId === null);
