import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from './routes';

type Screens = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

const signedInScreens = {} satisfies Screens;

const advisorScreens = {
  ...signedInScreens,
} satisfies Screens;

/** The screens that exist in each state of the session. The first of each group is its home. */
export const screenGroups = {
  signedOut: {},
  profileSetup: {},
  farmer: { ...signedInScreens },
  technician: advisorScreens,
  admin: { ...advisorScreens },
} satisfies Record<string, Screens>;

export type ScreenGroupName = keyof typeof screenGroups;
