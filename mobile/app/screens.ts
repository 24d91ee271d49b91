import type { ComponentType } from 'react';
import { LanguageScreen } from '@/components/auth/LanguageScreen';
import { ProfileSetupScreen } from '@/components/auth/ProfileSetupScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { VerifyCodeScreen } from '@/components/auth/VerifyCodeScreen';
import { FeedScreen } from '@/components/feed/FeedScreen';
import { InboxScreen } from '@/components/inbox/InboxScreen';
import { InviteScreen } from '@/components/invites/InviteScreen';
import { PhotoReviewScreen } from '@/components/photos/PhotoReviewScreen';
import { PhotoViewerScreen } from '@/components/photos/PhotoViewerScreen';
import { PlotsScreen } from '@/components/plots/PlotsScreen';
import { WriteRecommendationScreen } from '@/components/recommendations/WriteRecommendationScreen';
import { TreatmentScreen } from '@/components/treatments/TreatmentScreen';
import type { ScreenName, ScreenProps } from './routes';

type Screens = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

const signedInScreens = {
  Treatment: TreatmentScreen,
  Feed: FeedScreen,
  PhotoReview: PhotoReviewScreen,
  PhotoViewer: PhotoViewerScreen,
  Invite: InviteScreen,
} satisfies Screens;

const advisorScreens = {
  Inbox: InboxScreen,
  WriteRecommendation: WriteRecommendationScreen,
  ...signedInScreens,
} satisfies Screens;

/** The screens that exist in each state of the session. The first of each group is its home. */
export const screenGroups = {
  signedOut: {
    SignIn: SignInScreen,
    Language: LanguageScreen,
    VerifyCode: VerifyCodeScreen,
    Invite: InviteScreen,
  },
  profileSetup: { ProfileSetup: ProfileSetupScreen, Invite: InviteScreen },
  farmer: {
    Plots: PlotsScreen,
    ...signedInScreens,
  },
  technician: advisorScreens,
  admin: { ...advisorScreens },
} satisfies Record<string, Screens>;

export type ScreenGroupName = keyof typeof screenGroups;
