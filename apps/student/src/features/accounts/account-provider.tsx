import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { requiredContext } from '../../required-context';
import { useSettings } from '../../settings';
import { createAccountKeeper, type AccountKeeper, type User } from './account-keeper';

const [KeeperContext, useAccountKeeper] = requiredContext<AccountKeeper>('The account');

export { useAccountKeeper };

/** The profile of the student whose screens these are. */
export const [UserContext, useUser] = requiredContext<User>('A user');

/** It touches neither storage nor the network until a screen calls `useAccount`. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const { serverUrl } = useSettings();
  const [keeper] = useState(() => createAccountKeeper(serverUrl));
  return <KeeperContext value={keeper}>{children}</KeeperContext>;
}

export function useAccount() {
  const keeper = useAccountKeeper();
  useEffect(() => void keeper.restore(), [keeper]);
  return useStore(keeper.state);
}

const NOBODY: User[] = [];

/** The students of the signed-in account. */
export const useUsers = () => useAccount().account?.users ?? NOBODY;
